import type { DemoExperience } from '../demoTypes';

export const goldenGatePark: DemoExperience = {
  id: '0aeb46e4-19ed-4d91-aac7-9c39a131ddc0',
  slug: 'golden-gate-park',
  type: 'route',
  title: 'Glass, Drums and Wooden Horses',
  description:
    'A stroll through the oldest corner of Golden Gate Park, from a glass palace that came in crates to a cave that changed how the world builds. On the way: a Beatle in disguise and a carousel with a dragon. Easy paths, good with children.',
  language: 'en',
  city: 'San Francisco',
  coverFile: 'golden-gate-park/cover.webp',
  creator: { displayName: 'Cora Whitlock' },
  exclusive: true,
  narrator: 'slt',
  pronunciations: { realise: 'realize', stalactites: 'stuh-lack-tights' },
  stops: [
    {
      id: '09bd7907-f23b-4537-be29-300f3e1f6b41',
      title: 'The Palace in a Box',
      position: { lat: 37.77222, lng: -122.46016 },
      triggerRadiusM: 30,
      directions:
        'Start on the steps in front of the Conservatory of Flowers, above John F. Kennedy Drive.',
      audioFile: 'golden-gate-park/conservatory.m4a',
      text: [
        'This palace of glass arrived in boxes. It belonged to James Lick, a piano maker who became one of the richest men in California, and who died in 1876 without ever unpacking it. A group of businessmen bought the crates, and gave them to the park. It is made of wood and whitewashed glass, and yet it came through the great earthquake. It took a winter storm, in 1995, to close it for eight years.',
        'Walk down through the flower beds, and cross the main drive. Bear left, and follow the path around the tennis courts, to the big open meadow.',
      ].join('\n\n'),
      photos: [
        {
          file: 'golden-gate-park/conservatory.webp',
          caption: 'The Conservatory of Flowers, the oldest building in the park',
        },
        {
          file: 'golden-gate-park/conservatory-dome.webp',
          caption: 'Tropical plants grow under the central dome',
        },
      ],
      callouts: [
        { kind: 'fun_fact', text: 'The building has about 16,800 panes of glass.' },
        {
          kind: 'look_for',
          text: 'In late summer, the dahlia garden just east of the building is in full bloom. The dahlia is the city’s official flower.',
        },
      ],
      quiz: {
        question: 'How did the Conservatory reach the park?',
        options: [
          'On a barge, in one piece',
          'As a kit, in crates',
          'It was built from ships’ windows',
        ],
        answerIndex: 1,
        explanation: 'It was found still in its crates after James Lick died.',
      },
    },
    {
      id: '42b995c3-bd00-4513-80bd-454e430b6dec',
      title: 'Hippie Hill',
      position: { lat: 37.76965, lng: -122.45774 },
      triggerRadiusM: 30,
      directions:
        'Cross John F. Kennedy Drive, bear left and follow the path around the tennis courts to the meadow.',
      audioFile: 'golden-gate-park/hippie-hill.m4a',
      text: [
        'If you can hear drums, you’re in the right place. This sunny slope has been the Haight’s back garden since the 1960s. One afternoon in August 1967, a man in heart-shaped sunglasses wandered up, and borrowed a guitar. It took the crowd a little while to realise that he was George Harrison. He left with a procession at his heels, and later said that the Haight was not at all what he had hoped for.',
        'With the hill behind you, follow the path around the meadow, towards the stone building. Just past it is a round pavilion.',
      ].join('\n\n'),
      photos: [
        {
          file: 'golden-gate-park/hippie-hill.webp',
          caption: 'The drum circle plays until the light goes',
        },
      ],
      callouts: [
        {
          kind: 'history',
          text: 'The meadow below the hill was renamed for Robin Williams, who often performed at its free Comedy Day.',
        },
      ],
      quiz: null,
    },
    {
      id: '78b02d95-340c-4e89-85c7-fb8103ac1e1f',
      title: 'The Carousel',
      position: { lat: 37.76812, lng: -122.45805 },
      triggerRadiusM: 30,
      directions:
        'Follow the path around the meadow to the stone Sharon Building. The round pavilion is just beyond it.',
      audioFile: 'golden-gate-park/carousel.m4a',
      text: [
        'Look in through the glass, and see how many of the horses are not horses. There’s a frog, an ostrich, a tiger, and even a dragon. They were carved around 1914, in upstate New York, and they worked at a world’s fair on Treasure Island before retiring here. The playground next door opened in 1888, when setting aside public land just for children was a startling new idea. Early visitors could ride in little carts, pulled by goats.',
        'Pass the playground, and follow the main path east, until it dives under the road.',
      ].join('\n\n'),
      photos: [
        {
          file: 'golden-gate-park/carousel.webp',
          caption: 'A wooden menagerie, still turning after a century',
        },
      ],
      callouts: [
        {
          kind: 'history',
          text: 'The carousel was built by the Herschell-Spillman Company of North Tonawanda, New York.',
        },
      ],
      quiz: null,
    },
    {
      id: '7a9109ad-bb1d-45ba-bb6a-3468e696ecba',
      title: 'The Bridge Disguised as a Cave',
      position: { lat: 37.76897, lng: -122.4552 },
      triggerRadiusM: 30,
      directions:
        'Pass the playground and follow the main path east to the tunnel under Kezar Drive.',
      audioFile: 'golden-gate-park/bridge.m4a',
      text: [
        'It looks like a damp little cave. To engineers, it is a landmark. This is the Alvord Lake Bridge, built in 1889, and it is the first reinforced concrete bridge in America. Its builder, Ernest Ransome, had the idea of twisting square iron bars, so that the concrete would grip them. His colleagues laughed. Then came the earthquake, and the bridge stood firm. The stalactites, by the way, are fake.',
        'That’s the end of our walk. Go through the tunnel and past the pond, and you’ll come out on Haight Street.',
      ].join('\n\n'),
      photos: [
        {
          file: 'golden-gate-park/bridge.webp',
          caption: 'Alvord Lake Bridge and its concrete stalactites',
        },
      ],
      callouts: [
        {
          kind: 'hidden_story',
          text: 'Nearly every motorway bridge and concrete tower today relies on the same idea: ridged metal bars, buried in concrete.',
        },
      ],
      quiz: null,
    },
  ],
  reviews: [],
};
