import type { DemoExperience, DemoStop } from '../demoTypes';
import { createReview } from './reviewers';

const duSableBridge: DemoStop = {
  id: 'bdf303ca-f95e-45fa-a63c-5c24625644b3',
  title: 'DuSable Bridge',
  position: { lat: 41.88844, lng: -87.6236 },
  triggerRadiusM: 40,
  directions: 'Start on the Riverwalk, on the south bank just east of Michigan Avenue.',
  audioFile: 'chicago-river/bridge.m4a',
  text: `This river is going the wrong way. It used to carry the city's sewage into Lake Michigan, which was also the city's drinking water. So in 1900, Chicago opened a canal, and turned the river around.

The bridge above you is just as bold. Each half weighs thousands of tons, but hidden counterweights balance it so finely that a small motor can tip it into the sky.

Now follow the Riverwalk under the bridge, with the water on your right. Stop before the next bridge, and look back for a white clock tower.`,
  photos: [
    {
      file: 'chicago-river/bridge.webp',
      caption: 'The double-deck leaves lift for a sailing boat',
    },
  ],
  callouts: [
    {
      kind: 'history',
      text: 'The bridge opened in 1920. It is named for Jean Baptiste Point du Sable, a Black trader who settled on the north bank by the 1780s and is honoured as the city’s founder.',
    },
    {
      kind: 'fun_fact',
      text: 'In spring and autumn the bridges lift one after another, to let sailing boats pass between their winter yards and the lake.',
    },
  ],
  quiz: {
    question: 'This is a bascule bridge. What is a bascule in French?',
    options: ['A gate', 'A seesaw', 'A wing'],
    answerIndex: 1,
    explanation: 'As the counterweight sinks, the roadway rises.',
  },
};

const wrigleyBuilding: DemoStop = {
  id: '10fec606-c9f9-4739-9388-27285ea39c22',
  title: 'The Wrigley Building',
  position: { lat: 41.88795, lng: -87.6262 },
  triggerRadiusM: 40,
  directions:
    'Go west under Michigan Avenue. Stop short of the Wabash Avenue bridge and look back across the water.',
  audioFile: 'chicago-river/wrigley.m4a',
  text: `That wedding cake was paid for with chewing gum. William Wrigley came to Chicago to sell soap, and gave away baking powder with it. People preferred the baking powder, so he sold that, and gave away gum. You can guess the rest.

His tower is dressed in glazed terra cotta, in six shades of white, growing brighter toward the top. At night it is floodlit, as it has been since the 1920s.

Keep the water on your right, and pass under two bridges, Wabash and State. Then look across for a pair of corn cobs.`,
  photos: [
    {
      file: 'chicago-river/wrigley.webp',
      caption: 'The floodlit Wrigley Building, with Tribune Tower behind',
    },
    {
      file: 'chicago-river/wrigley-clock.webp',
      caption: 'The clock tower borrows its shape from the Giralda in Seville',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'It is really two buildings. A walkway joins them fourteen floors up.',
    },
  ],
  quiz: null,
};

const marinaCity: DemoStop = {
  id: 'e3149e99-784b-4b2a-b694-c30a2a08dac0',
  title: 'Marina City',
  position: { lat: 41.88712, lng: -87.6287 },
  triggerRadiusM: 40,
  directions: 'Follow the Riverwalk under Wabash Avenue and State Street.',
  audioFile: 'chicago-river/marina-city.m4a',
  text: `Around 1960, families were leaving for the suburbs, and that worried the janitors' union. No tenants, no janitors. So the union put its money into a city within a city, with shops, a theatre, an ice rink, and a place to park your boat.

The architect, Bertrand Goldberg, liked to say that nature has no right angles. Each apartment is a slice of pie, ending in a round balcony. And yes, those are cars, backed right up to the edge.

Carry on under four more bridges. Just after Wells Street, stop opposite the widest building in sight.`,
  photos: [
    {
      file: 'chicago-river/marina-city.webp',
      caption: 'The twin towers that Chicago calls the corn cobs',
    },
    {
      file: 'chicago-river/marina-city-balconies.webp',
      caption: 'Balconies above, and nineteen floors of spiral parking below',
    },
  ],
  callouts: [
    {
      kind: 'anecdote',
      text: 'For The Hunter (1980), Steve McQueen’s last film, a car was driven off the parking ramp into the river.',
    },
  ],
  quiz: {
    question: 'Whose union financed Marina City?',
    options: ['Sailors', 'Farmers', 'Janitors'],
    answerIndex: 2,
    explanation: 'They wanted to keep people, and jobs, downtown.',
  },
};

const merchandiseMart: DemoStop = {
  id: '8fb66cc8-8ce3-4c59-b603-0e910ba6c534',
  title: 'The Merchandise Mart',
  position: { lat: 41.88709, lng: -87.6347 },
  triggerRadiusM: 40,
  directions: 'Continue west under Dearborn, Clark, LaSalle and Wells.',
  audioFile: 'chicago-river/mart.m4a',
  text: `When the Merchandise Mart opened in 1930, it was the largest building in the world. It has four million square feet of floor, and for decades it had a zip code all to itself.

Marshall Field and Company built it just in time for the Great Depression. Fifteen years later they sold it, at a painful loss, to Joseph Kennedy, the father of the future president.

Just ahead, the river forks. The water beside you will turn left, and set off for the Mississippi. This is where we leave it. The stairs will take you up to Wacker Drive.`,
  photos: [
    {
      file: 'chicago-river/mart.webp',
      caption: 'The Mart fills two city blocks of the north bank',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'Eight giant bronze heads of American merchants stand on pillars by the water. They face the building, not you.',
    },
  ],
  quiz: null,
};

export const chicagoRiver: DemoExperience = {
  id: 'e155171a-60d0-4b66-b3d9-6f31bc19ac96',
  slug: 'chicago-river',
  type: 'guided_tour',
  title: 'The River That Runs Backwards',
  description: `A seesaw bridge, a tower built on chewing gum and two concrete corn cobs, all seen from the water’s edge.

The tour follows the Riverwalk west from Michigan Avenue, with no roads to cross. It is at its best just after sunset, when the floodlights come on.`,
  language: 'en',
  city: 'Chicago',
  coverFile: 'chicago-river/cover.webp',
  creator: { displayName: 'Renata Kowalczyk' },
  exclusive: true,
  narrator: 'slt',
  pronunciations: { Wabash: 'Waw bash', Riverwalk: 'River walk', floodlit: 'flood lit' },
  stops: [duSableBridge, wrigleyBuilding, marinaCity, merchandiseMart],
  reviews: [
    createReview(
      'Marisol Vega',
      5,
      3,
      'Started at sunset and reached the Wrigley Building just as the lights came on. Perfect.',
    ),
    createReview(
      'Oluwaseun A.',
      5,
      16,
      'Each story began right as the building came into view. Never touched my phone.',
    ),
    createReview(
      'Ben Sorensen',
      4,
      44,
      'Most of what you get on the boat tour, without the boat. Could use a stop or two more.',
    ),
    createReview(
      'Ruth Abelson',
      5,
      79,
      'We were lucky enough to see the bridges go up. The janitors’ union story is a gem.',
    ),
    createReview(
      'Sam K.',
      3,
      117,
      'Good stories, but the Riverwalk is packed on a summer Saturday. Go early.',
    ),
    createReview(
      'Dolores Quinn',
      5,
      158,
      'Lived here forty years and still learned something at every stop.',
    ),
  ],
};
