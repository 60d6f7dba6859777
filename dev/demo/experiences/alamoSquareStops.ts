import type { DemoStop } from '../demoTypes';

export const alamoSquareStops: DemoStop[] = [
  {
    id: 'a2bf3470-1b03-4de7-af98-4e4a035ade21',
    title: 'The Painted Ladies',
    position: { lat: 37.77608, lng: -122.43305 },
    triggerRadiusM: 30,
    directions:
      'Start on the park side of Steiner Street, halfway between Hayes and Grove, facing the row of gabled houses.',
    audioFile: 'alamo-to-haight/painted-ladies.m4a',
    text: [
      'Hello, and welcome. I’m Cora, and I’m going to walk you from the most famous houses in San Francisco to its most famous street corner. Put your phone in your pocket. I’ll be there at each stop.',
      'Now, look across the street. Six pointed gables, stepping down the hill like sisters in a family photograph. A developer named Matthew Kavanaugh built this row between 1892 and 1896, and lived in the bigger house on the left. They are made of redwood, and much of that lacy trim came out of a steam-powered mill. Builders simply picked it from a catalogue.',
      'Houses like these were not always loved. By the 1950s, thousands had been stripped, plastered over, or coated in grey paint left over from the Navy. Then, in the 1960s, a few artists started painting theirs blue, and green, and gold. The neighbours complained. And then the neighbours copied them. In 1978, a book about the craze gave the houses a name that stuck: Painted Ladies.',
      'When you’re ready, walk up the street to the corner of Grove, and take the path on your left, into the park. Meet me at the very top of the hill, where the paths come together.',
    ].join('\n\n'),
    photos: [
      {
        file: 'alamo-to-haight/painted-ladies.webp',
        caption: 'Postcard Row on Steiner Street, with downtown behind',
      },
      {
        file: 'alamo-to-haight/painted-ladies-gables.webp',
        caption: 'Shingles, sunbursts and trim from the mill',
      },
      {
        file: 'alamo-to-haight/painted-ladies-porches.webp',
        caption: 'Each house stands a step above its neighbour',
      },
    ],
    callouts: [
      {
        kind: 'look_for',
        text: 'Compare the gables. The six houses share one outline, but the ornament changes from door to door.',
      },
      {
        kind: 'fun_fact',
        text: 'The family in Full House picnics here in the opening titles, but their front door is about a mile north, on Broderick Street.',
      },
    ],
    quiz: {
      question: 'What wood are the Painted Ladies built from?',
      options: ['Oak', 'Redwood', 'Mahogany', 'Bamboo'],
      answerIndex: 1,
      explanation:
        'Coast redwood grew nearby, resisted rot and was soft enough to mill into almost any shape.',
    },
  },
  {
    id: '7ba9cb03-3232-4de0-b9d4-3f91cec6d3c6',
    title: 'The Hill That Watched the Fire',
    position: { lat: 37.77636, lng: -122.43462 },
    triggerRadiusM: 30,
    directions:
      'Walk up Steiner to Grove, turn left into the park and follow the path to the top of the hill.',
    audioFile: 'alamo-to-haight/hilltop.m4a',
    text: [
      'Catch your breath, and turn to face downtown. Long before there was a park here, this was a watering place on the trail between Mission Dolores and the Presidio. Alamo is Spanish for a cottonwood tree.',
      'Now imagine it is Wednesday, the eighteenth of April, 1906. At twelve minutes past five in the morning, the ground shakes for most of a minute. Chimneys crash through roofs. Gas pipes split. And under the streets, the water mains snap, so that when the firefighters open the hydrants, almost nothing comes out.',
      'People climb this hill in their hats and overcoats, and sit on the grass to watch. There are photographs of them. They look almost like a crowd at a picnic, except that the whole horizon is smoke. Below them, the streets are filling with families, who carry whatever they could save: blankets, sewing machines, a parrot in a cage. For the rest of their days, survivors would remember one sound above all. It was the scrape of trunks, being dragged along the pavement.',
      'Later that morning, the story goes, a woman down on Hayes Street lit her stove to make breakfast. She didn’t know that her chimney was cracked. The blaze that followed swept all the way to City Hall, and it is still known as the Ham and Eggs Fire.',
      'The city burned for three days. Some twenty-eight thousand buildings were lost, and more than half of the people of San Francisco had no home. Some of them lived in tents, right where you are standing. But the flames were stopped several blocks short of this hill. That is why there are towers in front of you, and wooden Victorians all around you. You are looking at the edge of what survived.',
      'Our next house is one of the grandest survivors. Keep going over the hill, away from downtown, and bear right, down to the corner of Fulton and Scott. Look for the tower.',
    ].join('\n\n'),
    photos: [
      {
        file: 'alamo-to-haight/hilltop.webp',
        caption: 'April 1906: the view east from the top of the square',
      },
      {
        file: 'alamo-to-haight/hilltop-crowd.webp',
        caption: 'Neighbours watched from the grass as the city burned',
      },
      {
        file: 'alamo-to-haight/hilltop-tents.webp',
        caption: 'The park became a camp for people who had lost their homes',
      },
    ],
    callouts: [
      {
        kind: 'history',
        text: 'Mayor James Van Ness set this hilltop aside as a public square in 1856.',
      },
      {
        kind: 'hidden_story',
        text: 'More than 5,000 tiny green cottages were built in the city’s parks for refugees. Many were later hauled away by horses, and a few are still lived in.',
      },
      {
        kind: 'look_for',
        text: 'Find the dome of today’s City Hall, finished in 1915. It stands taller than the United States Capitol.',
      },
    ],
    quiz: {
      question: 'Which meal gave its name to one of the fires of 1906?',
      options: ['Clam chowder', 'Pancakes and syrup', 'Ham and eggs'],
      answerIndex: 2,
      explanation:
        'It is said to have started when breakfast was cooked under a cracked chimney on Hayes Street.',
    },
  },
  {
    id: 'e52e243d-fa01-4c21-8411-8f38d4f145e9',
    title: 'The Westerfeld House',
    position: { lat: 37.77698, lng: -122.43637 },
    triggerRadiusM: 30,
    directions:
      'Cross the hilltop away from downtown and bear right, down to the park’s corner at Fulton and Scott.',
    audioFile: 'alamo-to-haight/westerfeld.mp3',
    text: [
      'There it is, across Fulton Street: the tall, dark house with the square tower. It looks as though it was built for a vampire. In fact, it was built on cake.',
      'William Westerfeld was a baker and confectioner from Germany, and in 1889 he ordered himself twenty-eight rooms. Notice how everything stretches upward: the square bay windows, and the long strips of wood that frame them. This is called the Stick style.',
      'He enjoyed it for only six years, and after him, the house lived several lives. In 1928, Russian exiles bought it, and opened a nightclub in the ballroom, called Dark Eyes. Locals nicknamed the place the Russian Embassy. After the war, it was cut into apartments, and rented to Black musicians who played the neighbourhood’s jazz clubs. In the 1960s it held a commune, and then the underground film maker Kenneth Anger, who used it as a set.',
      'Since then it has been patiently restored. It is a private home, so we’ll admire it from here.',
      'Now cross Scott Street, and follow Fulton for one block, to Divisadero. Turn left, cross Grove, and stop at the old theatre on your left, just before Hayes.',
    ].join('\n\n'),
    photos: [
      {
        file: 'alamo-to-haight/westerfeld.webp',
        caption: 'The confectioner’s mansion at Fulton and Scott',
      },
      {
        file: 'alamo-to-haight/westerfeld-tower.webp',
        caption: 'The tower room looks out over the whole square',
      },
    ],
    callouts: [
      {
        kind: 'look_for',
        text: 'The bay windows have square corners. Slanted sides usually mean an older Italianate house; round towers mean a later Queen Anne.',
      },
      {
        kind: 'anecdote',
        text: 'The house appears under its nickname, the Russian Embassy, in Tom Wolfe’s The Electric Kool-Aid Acid Test.',
      },
    ],
    quiz: {
      question: 'How did William Westerfeld make his fortune?',
      options: ['Cakes and sweets', 'Gold mining', 'Railways', 'Shipping'],
      answerIndex: 0,
      explanation: 'He was a German-born baker and confectioner.',
    },
  },
  {
    id: '80df9e42-8039-4680-9471-4eed0e04f23b',
    title: 'Divisadero After Dark',
    position: { lat: 37.77536, lng: -122.43772 },
    triggerRadiusM: 30,
    directions:
      'Follow Fulton one block west and turn left on Divisadero. Cross Grove; the old theatre is on your left, before Hayes.',
    audioFile: 'alamo-to-haight/divisadero.m4a',
    text: [
      'This is Divisadero. It sounds as if it should mean a dividing line, but it comes from the Spanish for a lookout, a place from which you can see a long way. Locals just say Diviz.',
      'The big building beside you opened in 1926 as the Harding, a neighbourhood cinema, back when films were silent. It has since been a playhouse, a rock venue, and a church. Then it stood empty for years, while neighbours fought off the wrecking ball. In 2017 the lights came back on, this time for pinball.',
      'But the sound I want you to imagine is a saxophone. During the Second World War, thousands of Black workers came west to the shipyards, and many settled in this district. The nearby Fillmore became known as the Harlem of the West. When the city bulldozed much of it, in the name of renewal, some of the music held on along this street. A few blocks south was a tiny club called the Both And, where you could sit almost near enough to touch Miles Davis.',
      'Carry on down Divisadero to Fell Street, and turn right. After two blocks, a long green park begins. Take the path into the trees, as far as the first crossing path. Do watch for bicycles.',
    ].join('\n\n'),
    photos: [
      { file: 'alamo-to-haight/divisadero.webp', caption: 'The Harding, imagined on a jazz night' },
      {
        file: 'alamo-to-haight/divisadero-marquee.webp',
        caption: 'The lights came back on in 2017',
      },
    ],
    callouts: [
      {
        kind: 'history',
        text: 'The Harding was designed by the Reid Brothers, the architects of the Fairmont Hotel on Nob Hill.',
      },
      {
        kind: 'anecdote',
        text: 'The Grateful Dead played two nights here in November 1971. You will reach their front steps at the end of this walk.',
      },
    ],
    quiz: {
      question: 'What does the Spanish word “divisadero” mean?',
      options: ['A border', 'A crossroads', 'A market', 'A lookout'],
      answerIndex: 3,
      explanation: 'It comes from “divisar”, to make something out in the distance.',
    },
  },
];
