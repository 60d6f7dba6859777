import type { DemoExperience, DemoStop } from '../demoTypes';
import { TEST_LOGINS } from '../testLogins';
import { createReview } from './reviewers';

const compass: DemoStop = {
  id: '88c6dd47-6ccb-4ccd-af3b-9f2dbc5e2c66',
  number: 1,
  title: 'Mariner’s compass',
  directions: 'Deck Gallery, ground floor. The first case on your left.',
  audioFile: 'navigation-museum/compass.m4a',
  text: `Welcome aboard. Imagine water in every direction, and a sky full of cloud. Which way is home? Every object you will meet today is somebody's answer, and this is the one that sailors trusted most.

Look for the needle. You won't find it. On a ship's compass the magnets hide underneath, and the whole painted card turns with them. Or rather, the card stays still, and the ship turns around it.

Now look at the brass rings, one inside the other. They are called gimbals. However hard the ship rolls, they let the bowl hang level.

Chinese sailors were steering by a magnetic needle nine hundred years ago. But the needle has a weakness. It loves iron. A knife in the wrong pocket could pull a whole ship off course. So the compass lived in its own cupboard, the binnacle, built without a single iron nail.`,
  photos: [
    {
      file: 'navigation-museum/compass.webp',
      caption: 'A ship’s compass, hung in brass gimbals inside its wooden box',
    },
    {
      file: 'navigation-museum/compass-north.webp',
      caption: 'North is marked with a fleur-de-lis instead of a letter',
    },
    {
      file: 'navigation-museum/compass-gimbal.webp',
      caption: 'A gimbal pivot. The rings swing so that the card does not',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'Find the short black mark inside the bowl. It is the lubber line, and it always points to the ship’s bow.',
    },
    {
      kind: 'fun_fact',
      text: 'The card has 32 points. Reciting them all in order is called boxing the compass, and every apprentice had to learn it.',
    },
  ],
  quiz: {
    question: 'What had to be kept away from the compass?',
    options: ['Candles', 'Iron', 'Salt'],
    answerIndex: 1,
    explanation: 'Iron attracts the magnets and pulls the card away from north.',
  },
};

const chipLog: DemoStop = {
  id: 'c7b6c0df-96d2-45aa-a56c-dde51756c471',
  number: 4,
  title: 'Chip log and sandglass',
  directions: 'Deck Gallery, ground floor. The long case under the window.',
  audioFile: 'navigation-museum/chip-log.mp3',
  text: `Why is a ship's speed measured in knots? Because once, they were real knots, in a real piece of string. Here it is.

The job took three people. One held the reel above his head. One held the sandglass. And one threw that wooden wedge, the chip, over the stern. Its curved edge is weighted with lead, so it stood upright in the water and stayed put, while the ship sailed away from it.

Turn, came the shout, and over went the glass. The line ran out through a sailor's fingers, with a knot about every forty-seven feet. After twenty-eight seconds the sand was gone, and he pinched the line. If six knots had slipped past, the ship was making six knots.

The answer was written down in the log book. So each time you log in to a computer, you are remembering a piece of wood, thrown into the sea.`,
  photos: [
    {
      file: 'navigation-museum/chip-log.webp',
      caption: 'Sandglass, reel and wooden chip: a speedometer in three parts',
    },
    { file: 'navigation-museum/chip-log-glass.webp', caption: 'The sand runs for just 28 seconds' },
    {
      file: 'navigation-museum/chip-log-chip.webp',
      caption: 'A strip of lead keeps the chip upright in the water',
    },
  ],
  callouts: [
    {
      kind: 'fun_fact',
      text: 'A knot is one nautical mile an hour, or 1.852 km/h. Airline pilots still use it.',
    },
    {
      kind: 'look_for',
      text: 'One cord is held by a wooden peg. A sharp tug freed it, so the chip lay flat and was easy to haul back.',
    },
  ],
  quiz: {
    question: 'What did sailors count to find their speed?',
    options: ['Waves', 'Seagulls', 'Knots'],
    answerIndex: 2,
    explanation: 'They counted the knots that ran out before the sand did.',
  },
};

const traverseBoard: DemoStop = {
  id: '85884de6-c8ed-4e87-a868-a5d7d3395ca4',
  number: 7,
  title: 'Traverse board',
  directions: 'Deck Gallery, ground floor. Beside the door to the Star Room.',
  audioFile: 'navigation-museum/traverse-board.m4a',
  text: `It looks like a game from a tavern wall. In fact, it is a memory, made of wood.

Picture the helmsman at three in the morning. It is dark, and it is pouring. Paper would turn to pulp, and in any case, he may never have learned to write. Yet the navigator needs to know every turn that the ship has made.

So each half hour, when the bell rings, he pushes a peg into the painted compass, on the course he has been steering. He starts at the inner ring, and works outward. Another peg, in the rows below, records the speed.

Count the rings. There are eight, for the eight half hours of a watch. At eight bells, the navigator copies the pattern, and works out where the ship ought to be. That is called dead reckoning. Then he pulls out the pegs, and the board forgets everything.`,
  photos: [
    {
      file: 'navigation-museum/traverse-board.webp',
      caption: 'A painted traverse board, pegged part of the way through a watch',
    },
    {
      file: 'navigation-museum/traverse-board-pegs.webp',
      caption: 'One peg for each half hour, working outward from the centre',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'Follow the pegs outward. This ship began the watch heading north-east, then turned towards the east.',
    },
    {
      kind: 'history',
      text: 'A ship’s bell gained one stroke every half hour. Eight bells meant that four hours were up, and the watch could go below.',
    },
  ],
  quiz: {
    question: 'How often did a new peg go into the compass?',
    options: ['Every half hour', 'At noon', 'Every mile'],
    answerIndex: 0,
    explanation: 'Eight rings of holes hold the eight half hours of a watch.',
  },
};

const astrolabe: DemoStop = {
  id: '7acb6ce6-61d5-4d86-bfda-b2a457b99bf5',
  number: 10,
  title: 'Mariner’s astrolabe',
  directions: 'Star Room, ground floor. Hanging in the tall case by the door.',
  audioFile: 'navigation-museum/astrolabe.m4a',
  text: `The astronomer's astrolabe was a delicate thing, a map of the heavens in lacy brass. Five hundred years ago, Portuguese sailors took it, and threw almost all of it away.

What remains is built for bad weather. It is heavy, so that it hangs straight on a moving deck. And it is full of holes, so that the wind blows through it.

At noon, the pilot dangled it from one finger, and turned the pointer until a sunbeam passed through the pinhole in the upper plate, and landed on the pinhole in the lower one. He never had to look at the sun at all. He looked so much like a grocer with his scales that it was called weighing the sun.

That one angle, and a book of tables, told him how far north or south he was. Only about a hundred of these instruments survive, and most were found in shipwrecks.`,
  photos: [
    {
      file: 'navigation-museum/astrolabe.webp',
      caption: 'A cast brass astrolabe, with a beam of light threaded through both pinholes',
    },
    {
      file: 'navigation-museum/astrolabe-scale.webp',
      caption: 'The tip of the pointer, or alidade, gives the sun’s height in degrees',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'The bottom spoke spreads into a wedge. The extra metal is ballast, to steady the wheel.',
    },
    {
      kind: 'hidden_story',
      text: 'The oldest known example was found off Oman, in the wreck of a ship from Vasco da Gama’s fleet that sank in 1503.',
    },
  ],
  quiz: {
    question: 'Why is the astrolabe full of holes?',
    options: ['To save brass', 'To let wind through', 'To frame the stars'],
    answerIndex: 1,
    explanation: 'A solid disc would catch the wind and swing about.',
  },
};

const sextant: DemoStop = {
  id: 'c4228e4f-0bf3-4c42-bec5-e0de06e04eff',
  number: 12,
  title: 'Sextant',
  directions: 'Star Room, ground floor. The round case in the centre.',
  audioFile: 'navigation-museum/sextant.m4a',
  text: `Here is a machine for bringing the sun down to the sea.

Put your eye to that little telescope, and you would see two things at once. Straight ahead, through clear glass, the horizon. And beside it, bounced between two mirrors, the sun. Swing the long arm, and the sun slides down the sky, until it just kisses the water. Then read the angle from the silver scale.

The clever part is this. When the ship rolls, the sun and the horizon move together, so the kiss holds. A good navigator, on a heaving deck, could find the ship's latitude to within a mile or two.

The idea was so good that it was invented twice, around 1730, by a mathematician in London, and by a glazier in Philadelphia. And it has travelled further than either could have dreamed. The Apollo astronauts took a sextant with them to the Moon.`,
  photos: [
    {
      file: 'navigation-museum/sextant.webp',
      caption: 'A brass sextant with its telescope, mirrors and coloured shades',
    },
    {
      file: 'navigation-museum/sextant-scale.webp',
      caption: 'The scale is cut in silver, which takes a finer line than brass',
    },
    {
      file: 'navigation-museum/sextant-mirrors.webp',
      caption: 'Tinted shades swing between the mirrors to dim the sun',
    },
  ],
  callouts: [
    {
      kind: 'fun_fact',
      text: 'Sextant means a sixth. The arc is a sixth of a circle, but the mirrors double it, so it measures 120 degrees.',
    },
    {
      kind: 'anecdote',
      text: 'In 1916 Frank Worsley steered Shackleton’s lifeboat about 1,300 km to South Georgia. The clouds allowed him only four sights of the sun.',
    },
    {
      kind: 'look_for',
      text: 'A small magnifier rides on the arm, because the scale is too fine to read without it.',
    },
  ],
  quiz: {
    question: 'How far from home has a sextant been used?',
    options: ['Cape Horn', 'The South Pole', 'The Moon'],
    answerIndex: 2,
    explanation: 'Apollo crews sighted stars through a sextant to check their course.',
  },
};

const chronometer: DemoStop = {
  id: 'f39e5d2f-0f60-4135-a15c-d81c578b4df6',
  number: 15,
  title: 'Marine chronometer',
  directions: 'Star Room, ground floor. In the alcove at the far end.',
  audioFile: 'navigation-museum/chronometer.mp3',
  text: `This clock is wrong, and it is wrong on purpose. Wherever in the world it went, it kept the time at Greenwich, in London.

Here is why. The Earth turns fifteen degrees every hour. So if it is noon on your ship, and the clock says that it is eight in the evening at Greenwich, you are a hundred and twenty degrees west. You might be just off California.

Simple, if only you have a clock that keeps time through storms, frost and tropical heat. In 1714, the British Parliament offered twenty thousand pounds for a way to find longitude. John Harrison, a carpenter from the north of England, gave most of his life to the problem. His fourth timekeeper sailed to Jamaica, and its error on arrival was about five seconds.

Chronometers were wound at the same hour each day, and they were never reset at sea. Few passengers were treated so well.`,
  photos: [
    {
      file: 'navigation-museum/chronometer.webp',
      caption: 'A two-day chronometer in its brass-bound mahogany box',
    },
    {
      file: 'navigation-museum/chronometer-dial.webp',
      caption: 'The silvered dial, with hours since winding above and seconds below',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'The small dial marked Up and Down counts the hours since the last winding. At 56 the clock stops.',
    },
    {
      kind: 'anecdote',
      text: 'HMS Beagle sailed in 1831 with 22 chronometers, bedded in sawdust, and one Charles Darwin.',
    },
    {
      kind: 'history',
      text: 'Harrison was 80 when Parliament paid the last of his money, after King George III took his side.',
    },
  ],
  quiz: {
    question: 'How far does the Earth turn in one hour?',
    options: ['1 degree', '15 degrees', '60 degrees'],
    answerIndex: 1,
    explanation: 'A full turn of 360 degrees takes 24 hours, which makes 15 an hour.',
  },
};

const stickChart: DemoStop = {
  id: 'e5ebf0f0-fe34-4312-a79c-6c4728f72b1e',
  number: 23,
  title: 'Marshall Islands stick chart',
  directions: 'Pacific Gallery, upstairs. Facing you at the top of the stairs.',
  audioFile: 'navigation-museum/stick-chart.m4a',
  text: `No brass, no glass, and no numbers. Yet this may be the most subtle instrument in the building.

The Marshall Islands lie so low in the Pacific that from a canoe, they vanish about ten miles out. But an island disturbs the sea far beyond that. The great ocean swells bend around it, bounce off it, and cross behind it. Marshallese navigators learned to read those patterns.

On this chart, each shell is an island. The curved sticks are swells, bending as they meet the land. Where the sticks cross, the sea has a particular, knotted motion.

And here is the surprise. The chart never went to sea. It was studied on shore, and learned by heart. Out on the water, the navigator might lie down in the canoe, and feel the way with his body. It worked just as well in the dark.`,
  photos: [
    {
      file: 'navigation-museum/stick-chart.webp',
      caption: 'Palm ribs and shells, tied into a map of the ocean’s swells',
    },
    {
      file: 'navigation-museum/stick-chart-shells.webp',
      caption: 'Each cowrie shell is an island, lashed on with coconut fibre',
    },
  ],
  callouts: [
    {
      kind: 'hidden_story',
      text: 'The knowledge was a guarded family secret. One navigator could not always read a chart made by another.',
    },
    {
      kind: 'history',
      text: 'There are three kinds: the mattang for teaching, the meddo for a few islands, and the rebbelib for a whole chain.',
    },
  ],
  quiz: {
    question: 'What do the shells stand for?',
    options: ['Islands', 'Stars', 'Canoes', 'Fish'],
    answerIndex: 0,
    explanation: 'Shells are islands, and the curved sticks are the swells that bend around them.',
  },
};

const fresnelLens: DemoStop = {
  id: '107461b3-bf5c-42e4-aea4-aee659c0c98e',
  number: 305,
  title: 'Lighthouse lens',
  directions: 'Lantern Room, top floor. Take the spiral stairs or the lift.',
  audioFile: 'navigation-museum/lens.m4a',
  text: `The most dangerous part of any voyage is the end. After weeks of open water, there is suddenly something to hit.

Early lighthouses wasted most of their light on the sky. A lens big enough to gather it would have been far too thick and heavy. Then a young French engineer saw that only the surface of a lens does the bending. So he kept the curve, cut it into rings, and left out the middle. His first lighthouse lens was lit in 1823.

Each ring of glass in this beehive catches light that was going astray, and sends it out level. One oil flame could be seen for twenty miles.

The first lighthouse on this coast was lit on Alcatraz, in 1854, with a lens shipped all the way from France. For a sailor who had come around Cape Horn, that spark meant one thing. You have found the way.`,
  photos: [
    {
      file: 'navigation-museum/lens.webp',
      caption: 'A Fresnel lens: rings of glass prisms in a brass frame',
    },
    {
      file: 'navigation-museum/lens-bullseye.webp',
      caption: 'The bull’s-eye gathers the flame into a single beam',
    },
  ],
  callouts: [
    {
      kind: 'history',
      text: 'The engineer was Augustin Fresnel (say fray-NEL). He died at 39, four years after his lens was lit at Cordouan.',
    },
    {
      kind: 'fun_fact',
      text: 'The largest lenses weigh tonnes. Many floated on a bath of mercury, and could be turned with one finger.',
    },
    {
      kind: 'look_for',
      text: 'Look through the bull’s-eye at someone across the room. They are upside down.',
    },
  ],
  quiz: {
    question: 'Where was the first lighthouse on the US West Coast lit?',
    options: ['Point Reyes', 'Alcatraz', 'San Diego'],
    answerIndex: 1,
    explanation:
      'Alcatraz had a lighthouse in 1854, eighty years before its federal penitentiary opened.',
  },
};

export const navigationMuseum: DemoExperience = {
  id: '554a9852-49a9-482f-a874-1dcb3a1e3bfd',
  slug: 'navigation-museum',
  type: 'museum_guide',
  title: 'How to Cross an Ocean',
  description: `No satellites, no signposts, and nothing but water for weeks. Meet eight instruments that brought sailors home, from a knotted string to a clock that is wrong on purpose.

This is the Lodestar Museum of Navigation’s own guide. Wander in any order, and key in the number on a label to hear its story. Each one lasts about a minute and has a question for children.`,
  language: 'en',
  city: 'San Francisco',
  venue: { name: 'Lodestar Museum of Navigation', position: { lat: 37.77768, lng: -122.43405 } },
  coverFile: 'navigation-museum/cover.webp',
  creator: {
    displayName: TEST_LOGINS.institution.displayName,
    institution: { name: 'Lodestar Museum of Navigation', kind: 'museum', city: 'San Francisco' },
  },
  exclusive: false,
  narrator: 'slt',
  pronunciations: { Marshallese: 'Marshall ease', gimbals: 'gimbels' },
  stops: [
    compass,
    chipLog,
    traverseBoard,
    astrolabe,
    sextant,
    chronometer,
    stickChart,
    fresnelLens,
  ],
  reviews: [
    createReview(
      'Priya Raman',
      5,
      2,
      'My seven-year-old ran from case to case looking for numbers. At dinner she explained knots to her grandfather, correctly.',
    ),
    createReview(
      'Walt Jennings',
      5,
      5,
      'Thirty-one years in the merchant marine and I came in ready to grumble. Could not find a thing wrong. Best short account of a sextant I have heard.',
    ),
    createReview(
      'Aiko Mori',
      5,
      9,
      'The stick chart story stopped me in my tracks. I played it twice.',
    ),
    createReview(
      'Jonas Brandt',
      4,
      13,
      'A minute per object is just right. I only wish it covered more of the collection.',
    ),
    createReview(
      'Hannah Pike',
      5,
      18,
      'I am hard of hearing and usually skip audio guides. Read every transcript at my own pace and missed nothing.',
    ),
    createReview(
      'Dev Kapoor',
      5,
      26,
      'I will never log in to anything again without thinking of that piece of wood.',
    ),
    createReview(
      'Chloé Marchand',
      4,
      33,
      'Clear English, easy to follow for a visitor. Download it first, as there is no signal on the stairs.',
    ),
    createReview('Sam K.', 5, 41, ''),
    createReview(
      'Ruth Abelson',
      5,
      56,
      'Save the Lantern Room for last, and go late in the afternoon. Glorious.',
    ),
    createReview(
      'Ben Sorensen',
      3,
      70,
      'Nicely told, but pitched at beginners. I wanted more on how the chronometer actually works.',
    ),
    createReview(
      'Jess and Rob',
      5,
      88,
      'Ducked in to get out of the fog and stayed an hour. The quiz got competitive.',
    ),
    createReview(
      'Kofi Boateng',
      5,
      104,
      'No queue for a handset and no fixed route. Type the number, hear the story.',
    ),
    createReview(
      'Wei Lin',
      4,
      131,
      'Good to hear the compass credited to Chinese sailors. The room hints are useful.',
    ),
    createReview(
      'Niamh Doyle',
      5,
      163,
      '“The board forgets everything.” Did not expect to be moved by a plank with holes in it.',
    ),
  ],
};
