import type { DemoExperience, DemoStop } from '../demoTypes';
import { createReview } from './reviewers';

const waterTower: DemoStop = {
  id: '357eab06-235b-4ab5-96b1-d0f06b9d4829',
  title: 'The Water Tower',
  position: { lat: 41.89705, lng: -87.6244 },
  triggerRadiusM: 45,
  directions: 'Start in the small park at Michigan Avenue and Chicago Avenue.',
  audioFile: 'chicago-loop/water-tower.mp3',
  text: `In October 1871, fire destroyed three square miles of Chicago, and left a hundred thousand people homeless. When the smoke cleared, this little castle was still standing.

It is really a disguise for a very tall pipe. Oscar Wilde called it a monstrosity, with pepper boxes stuck all over it. Chicago loves it anyway. Everything else on this walk came afterward.

Go south on Michigan Avenue, and cross the river. Turn right on Lake Street, then left on State.`,
  photos: [
    {
      file: 'chicago-loop/water-tower.webp',
      caption: 'The limestone tower of 1869, among its taller neighbours',
    },
  ],
  callouts: [
    {
      kind: 'hidden_story',
      text: 'Nobody knows how the fire began. In 1997 the city council formally cleared Catherine O’Leary, and her cow.',
    },
  ],
  quiz: {
    question: 'What was the tower built to hide?',
    options: ['A pipe', 'A bell', 'A prison'],
    answerIndex: 0,
    explanation:
      'A standpipe 42 metres tall evened out the pressure from the pumps across the street.',
  },
};

const theatre: DemoStop = {
  id: '70d4b3d7-6cd9-4137-8f59-9e9f0526b34f',
  title: 'The Chicago Theatre',
  position: { lat: 41.88535, lng: -87.62785 },
  triggerRadiusM: 50,
  directions:
    'Walk south on Michigan Avenue and over the river. Turn right on Lake Street, then left on State Street.',
  audioFile: 'chicago-loop/theatre.mp3',
  text: `Fifty years after the fire, the city was writing its name in lights, six storeys high. This palace opened in 1921, to show silent movies. For the price of a ticket, you got an orchestra, a staircase copied from the Paris Opera, and, best of all in August, cold air.

Look behind the word Chicago, over the entrance, for a letter Y in a circle. That is the river, with its branches.

Continue south on State Street. Turn right on Jackson, and walk to Franklin Street.`,
  photos: [
    { file: 'chicago-loop/theatre.webp', caption: 'The sign and marquee light up State Street' },
  ],
  callouts: [
    { kind: 'look_for', text: 'The arch behind the sign is modelled on the Arc de Triomphe.' },
    {
      kind: 'history',
      text: 'The elevated tracks over Lake Street are part of the Loop, which trains have circled since 1897.',
    },
  ],
  quiz: null,
};

const willisTower: DemoStop = {
  id: '1ec6ec7c-227f-410f-8090-4614b204e963',
  title: 'Willis Tower',
  position: { lat: 41.87812, lng: -87.6352 },
  triggerRadiusM: 60,
  directions:
    'Go south on State Street, then right on Jackson Boulevard as far as Franklin Street.',
  audioFile: 'chicago-loop/willis-tower.mp3',
  text: `Lean back. This is not one tower, but nine, bundled together like a fistful of straws. The engineer, Fazlur Khan, saw that square tubes could brace each other against the wind. They stop at different heights, and only two reach the top.

It was the tallest building on Earth for almost twenty-five years. Locals still call it the Sears Tower.

Now for the long leg. Take Jackson east into Grant Park. Pass Buckingham Fountain, follow the lake south, and go around the aquarium to the dome on the point.`,
  photos: [
    {
      file: 'chicago-loop/willis-tower.webp',
      caption: 'Nine black tubes, stepping back to a height of 442 metres',
    },
  ],
  callouts: [
    {
      kind: 'fun_fact',
      text: 'On a clear day you can see four states from the top: Illinois, Indiana, Michigan and Wisconsin.',
    },
  ],
  quiz: {
    question: 'How many of the nine tubes reach the top?',
    options: ['One', 'Two', 'Five'],
    answerIndex: 1,
    explanation: 'Two stop at floor 50, two at floor 66 and three at floor 90.',
  },
};

const planetarium: DemoStop = {
  id: 'f7dc3e35-db68-4b95-b469-6834006833e5',
  title: 'Adler Planetarium',
  position: { lat: 41.86635, lng: -87.6075 },
  triggerRadiusM: 60,
  directions:
    'Take Jackson east through Grant Park, then the Lakefront Trail south. Pass the Shedd Aquarium and follow Solidarity Drive to its end.',
  audioFile: 'chicago-loop/planetarium.mp3',
  text: `This twelve-sided jewel box was the first planetarium in America. It opened in 1930, on an island that had not existed ten years before.

Chicago has a habit of making land. After the great fire, the wreckage was tipped into the lake, and it became part of Grant Park. On your way here, you walked over the old city.

Now turn around, and look at the new one. Our walk ends here. Find a seat on the steps by the water, and stay until the lights come on.`,
  photos: [
    {
      file: 'chicago-loop/planetarium.webp',
      caption: 'The planetarium’s dome under the first stars',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'Each of the twelve corners has a bronze plaque with a sign of the zodiac.',
    },
  ],
  quiz: null,
};

export const chicagoLoop: DemoExperience = {
  id: '5ff13bcd-32cf-4270-a2c2-83e66fad3fa8',
  slug: 'chicago-loop',
  type: 'route',
  title: 'Up from the Ashes',
  description: `Chicago burned down in 1871. About a century later it had the tallest building in the world. Walk from a survivor of the fire, through the Loop, to the best view of the skyline.

It is a long, flat walk with four short stories, so wear good shoes and bring a layer for the lakefront.`,
  language: 'en',
  city: 'Chicago',
  coverFile: 'chicago-loop/cover.webp',
  creator: { displayName: 'Desmond Pruitt' },
  exclusive: false,
  narrator: 'rms',
  pronunciations: { Fazlur: 'Fozz ler', storeys: 'stories' },
  stops: [waterTower, theatre, willisTower, planetarium],
  reviews: [
    createReview(
      'Lars Nyberg',
      5,
      8,
      'The moment at the end when you are told to turn around is worth every step.',
    ),
    createReview(
      'Anya Petrova',
      3,
      29,
      'The last leg is a long way with nothing to listen to. The fountain deserves its own stop.',
    ),
    createReview(
      'Theo Baptiste',
      4,
      62,
      'A good first morning in Chicago. Allow two hours with crossings and coffee.',
    ),
    createReview(
      'Tom Ellery',
      3,
      101,
      'Well told, but believe the warning about the lakefront wind.',
    ),
  ],
};
