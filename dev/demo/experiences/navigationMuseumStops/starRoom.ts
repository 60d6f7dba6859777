import type { DemoStop } from '../../demoTypes';

export const astrolabe: DemoStop = {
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

export const sextant: DemoStop = {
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
    question: 'What is the farthest that a navigator has taken a sextant?',
    options: ['Cape Horn', 'The South Pole', 'The Moon'],
    answerIndex: 2,
    explanation: 'Apollo crews sighted stars through a sextant to check their course.',
  },
};

export const chronometer: DemoStop = {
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
