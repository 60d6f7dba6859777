import type { DemoStop } from '../../demoTypes';

export const stickChart: DemoStop = {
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

export const fresnelLens: DemoStop = {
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
