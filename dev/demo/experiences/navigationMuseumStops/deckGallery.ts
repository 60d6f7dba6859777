import type { DemoStop } from '../../demoTypes';

export const compass: DemoStop = {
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

export const chipLog: DemoStop = {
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

export const traverseBoard: DemoStop = {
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
