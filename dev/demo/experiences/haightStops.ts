import type { DemoStop } from '../demoTypes';

export const haightStops: DemoStop[] = [
  {
    id: 'bf162b21-5543-4fcb-8e6a-6e15595c6c43',
    title: 'The Panhandle',
    position: { lat: 37.77313, lng: -122.44252 },
    triggerRadiusM: 30,
    directions:
      'Go down Divisadero and turn right on Fell. At Baker, take the path into the park as far as the first crossing path.',
    audioFile: 'alamo-to-haight/panhandle.mp3',
    text: [
      'Take a deep breath. That sharp, clean smell is eucalyptus. You’re in the Panhandle, named because on a map, it sticks out of Golden Gate Park like the handle of a frying pan.',
      'In 1870, much of the land west of here was shifting sand. A young engineer named William Hammond Hall was told to turn it into a park, and he began with this strip, trying out what would grow. So some of the trees above you are the oldest that the park planted.',
      'They very nearly became a freeway. The plans were drawn, and the money was waiting. But the neighbours marched, and sang, and packed the hearings, and in March 1966, the city’s supervisors turned it down, by six votes to five. Everything you see was saved by one vote.',
      'That same autumn, a band of radical actors called the Diggers began serving free stew here, every afternoon at four. There was only one condition. To get your supper, you had to step through a huge wooden frame. They called it the Free Frame of Reference.',
      'Turn left on the crossing path, cross Oak Street with care, and walk up Lyon Street for two blocks. Janis Joplin once lived on the first of them. Cross Haight Street, and stop at the foot of the wooded hill.',
    ].join('\n\n'),
    photos: [
      { file: 'alamo-to-haight/panhandle.webp', caption: 'Evening under the eucalyptus trees' },
      {
        file: 'alamo-to-haight/panhandle-path.webp',
        caption: 'A path for bicycles, where a freeway was planned',
      },
    ],
    callouts: [
      {
        kind: 'look_for',
        text: 'The tallest trees, with bark that peels in long ribbons, are blue gum eucalyptus from Australia.',
      },
      {
        kind: 'anecdote',
        text: 'In June 1967, a week after the Monterey Pop Festival, Jimi Hendrix played here for free from the back of a truck.',
      },
    ],
    quiz: {
      question: 'By how many votes was the Panhandle freeway defeated?',
      options: ['One', 'Five', 'Eleven'],
      answerIndex: 0,
      explanation: 'The Board of Supervisors rejected it by six votes to five in March 1966.',
    },
  },
  {
    id: '92b4d9e8-56a3-40f5-8728-dd7237be1d01',
    title: 'Buena Vista’s Secret Stones',
    position: { lat: 37.77048, lng: -122.44199 },
    triggerRadiusM: 30,
    directions:
      'Turn left across the Panhandle, cross Oak and walk two blocks up Lyon. Cross Haight Street to the park entrance.',
    audioFile: 'alamo-to-haight/buena-vista.m4a',
    text: [
      'This steep green forest is Buena Vista, the oldest official park in San Francisco. It was set aside in 1867, under the wonderfully plain name of Hill Park. And it has a secret, down at the level of your shoes.',
      'San Francisco is a small city, with water on three sides, and by 1900 the living wanted the land that belonged to the dead. First the city banned new burials. Then, over the following decades, it emptied its great cemeteries, and moved some one hundred and fifty thousand bodies south, to the little town of Colma. Today the dead there outnumber the living by about a thousand to one.',
      'Families could pay to move a headstone. But many stones were never claimed, and the city does not waste good marble. They went into sea walls and breakwaters. And some were broken up, and used to line the gutters beside the paths of this park. If you wander uphill, look for pieces of white stone. Here and there, you can still read a few letters of a name, or part of a date.',
      'When you’re ready to rejoin the living, follow Haight Street west, with the park on your left. Cross Central, then Masonic, and stop at the next corner. You’ll know it by the street sign.',
    ].join('\n\n'),
    photos: [
      {
        file: 'alamo-to-haight/buena-vista.webp',
        caption: 'Steps climb from Haight Street into the trees',
      },
      {
        file: 'alamo-to-haight/buena-vista-stones.webp',
        caption: 'Broken marble from the old cemeteries lines the gutters',
      },
    ],
    callouts: [
      {
        kind: 'hidden_story',
        text: 'The workers are said to have been told to lay the fragments face down. The few that face up are the only clue to what they were.',
      },
      {
        kind: 'look_for',
        text: 'The low, twisting trees on the slope are coast live oaks, one of the few groves left in the city.',
      },
    ],
    quiz: {
      question: 'What lines some of the gutters in Buena Vista Park?',
      options: ['Ships’ ballast', 'Pieces of headstones', 'Cable car rails'],
      answerIndex: 1,
      explanation: 'Unclaimed stones were reused after the city moved its cemeteries to Colma.',
    },
  },
  {
    id: 'd24c7b5e-e406-42a8-b982-0ad6d592af4b',
    title: 'Haight and Ashbury',
    position: { lat: 37.76995, lng: -122.44683 },
    triggerRadiusM: 30,
    directions:
      'Follow Haight Street west with the park on your left. Cross Central and Masonic, and stop at Ashbury.',
    audioFile: 'alamo-to-haight/haight-ashbury.m4a',
    text: [
      'Here it is. Two ordinary street names, that together came to mean a whole way of life.',
      'Why here? Mostly, because it was cheap. With a freeway threatening the neighbourhood, the big old houses rented for very little, and students, painters and musicians moved in, a dozen at a time. In January 1967, they held a gathering in Golden Gate Park, called the Human Be-In. The newspapers came. Then a hit song told the young people of the world to head for San Francisco, and as many as a hundred thousand of them did.',
      'That was the Summer of Love. There was free music, and free food, and a shop where everything was free. There were also hungry teenagers, sleeping in doorways. One block from here, a young doctor named David Smith opened a free clinic, on the principle that health care is a right, not a privilege.',
      'By October, the locals had had enough. They filled a coffin with beads and trinkets, carried it along this street, and announced the death of the hippie. As you can see, it didn’t quite take.',
      'We have one more call to make. Turn left, up Ashbury Street. Cross Waller, and look on your left for number seven ten.',
    ].join('\n\n'),
    photos: [
      {
        file: 'alamo-to-haight/haight-ashbury.webp',
        caption: 'The corner that named a neighbourhood',
      },
      {
        file: 'alamo-to-haight/haight-ashbury-sign.webp',
        caption: 'Two street names, known around the world',
      },
      {
        file: 'alamo-to-haight/haight-ashbury-shops.webp',
        caption: 'Shops were slipped in under the older flats',
      },
    ],
    callouts: [
      {
        kind: 'look_for',
        text: 'The Doolan-Larson building, on the north-west corner, was jacked up a whole storey after the 1906 earthquake to fit shops underneath.',
      },
      {
        kind: 'history',
        text: 'Ashbury Street is named after Munroe Ashbury, a city supervisor of the 1860s.',
      },
      {
        kind: 'anecdote',
        text: 'In 1967 a sightseeing company ran bus tours down Haight Street. Some residents answered by holding up mirrors to the windows.',
      },
    ],
    quiz: {
      question: 'How did locals mark the end of the Summer of Love?',
      options: ['With fireworks', 'With a bicycle race', 'With a mock funeral'],
      answerIndex: 2,
      explanation:
        'The “Death of Hippie” procession carried a coffin through the neighbourhood in October 1967.',
    },
  },
  {
    id: 'a46a6f3e-01a1-406d-a1d3-63b9dea18fde',
    title: 'The Grateful Dead House',
    position: { lat: 37.76874, lng: -122.44659 },
    triggerRadiusM: 30,
    directions:
      'Turn left up Ashbury Street and cross Waller. Number 710 is a few doors up, on your left.',
    audioFile: 'alamo-to-haight/dead-house.mp3',
    text: [
      'Number seven ten. From 1966 to 1968, this respectable Victorian was home to the Grateful Dead, along with their managers, their girlfriends, and whoever happened to be asleep on the floor. They had been called the Warlocks, until Jerry Garcia opened a dictionary, and found a stranger name looking back at him.',
      'In October 1967, the police came up those steps, and made arrests for marijuana. The band responded by inviting the press into the living room, and arguing that it was the law that was wrong. The story ran in the very first issue of a small local paper, called Rolling Stone.',
      'The next March, they said goodbye in their own way. They parked a flatbed truck across Haight Street, plugged in, and played for free, to a crowd that filled the road for blocks. Soon they were gone, over the Golden Gate Bridge.',
      'People live here today, so please stay off the steps. But think of what these wooden houses have come through: an earthquake, a fire, a freeway, and a rock band.',
      'This is where I leave you. Walk back down to Haight Street for coffee, records, and the bus downtown. Thank you for walking with me.',
    ].join('\n\n'),
    photos: [
      {
        file: 'alamo-to-haight/dead-house.webp',
        caption: '710 Ashbury Street, with the lights on',
      },
      {
        file: 'alamo-to-haight/dead-house-steps.webp',
        caption: 'The front steps, where the band posed for photographs',
      },
    ],
    callouts: [
      { kind: 'fun_fact', text: 'Members of the Hells Angels lived just across the street.' },
      {
        kind: 'history',
        text: 'The band went on to play more than 2,300 concerts, and let its fans record them.',
      },
    ],
    quiz: {
      question: 'What was the Grateful Dead’s earlier name?',
      options: ['The Diggers', 'The Warlocks', 'The Charlatans', 'The Pranksters'],
      answerIndex: 1,
      explanation:
        'They changed it in 1965, after Jerry Garcia came across the new name in a dictionary.',
    },
  },
];
