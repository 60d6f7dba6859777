import type { DemoExperience } from '../demoTypes';
import { createReview } from './reviewers';

export const castro: DemoExperience = {
  id: '0359419b-6eac-48a0-9514-3a87f94e9427',
  slug: 'castro',
  type: 'guided_tour',
  title: 'Neon and Nerve: The Castro',
  description:
    'Four short stops in the neighbourhood that gave the world a flag. Vintage streetcars, a movie palace and the camera shop where Harvey Milk ran for office. Short, gentle, and best when the neon is on.',
  language: 'en',
  city: 'San Francisco',
  coverFile: 'castro/cover.webp',
  creator: { displayName: 'Rafael Okonkwo' },
  exclusive: false,
  narrator: 'rms',
  pronunciations: { Pflueger: 'Flooger', colours: 'colors', favourite: 'favorite' },
  stops: [
    {
      id: '561c5d00-524c-4e3b-b55a-3619108acc5d',
      title: 'A Museum on Rails',
      position: { lat: 37.76256, lng: -122.43308 },
      triggerRadiusM: 25,
      directions: 'Start at the corner of 17th Street and Noe, where the streetcar rails turn.',
      audioFile: 'castro/streetcar.mp3',
      text: [
        'Welcome to the Castro. Mind the rails, because a museum piece may be along at any minute. The streamlined cars on this line date from the years just after the Second World War. Many were bought second-hand from Philadelphia and Newark, and each is painted in the colours of a city that once ran cars like it. Old streetcars came back for a summer festival, while the cable cars were being repaired, and people loved them too much to let them go.',
        'Follow the rails west along Seventeenth Street, and cross Castro Street to the giant flag.',
      ].join('\n\n'),
      photos: [
        {
          file: 'castro/streetcar.webp',
          caption: 'A streamlined streetcar nears the end of the F line',
        },
      ],
      callouts: [
        {
          kind: 'look_for',
          text: 'The orange trams with wooden benches come from Milan, and still carry their signs in Italian.',
        },
      ],
      quiz: null,
    },
    {
      id: '631d54ca-4f33-464a-8207-48ffa63d82dc',
      title: 'The Rainbow Flag',
      position: { lat: 37.76243, lng: -122.43533 },
      triggerRadiusM: 25,
      directions:
        'Follow the rails west along 17th Street and cross Castro Street to the flagpole.',
      audioFile: 'castro/flag.mp3',
      text: [
        'Look up, and count the stripes. There are six, but there used to be eight. In 1978, the artist Gilbert Baker and a team of volunteers dyed the first rainbow flags by hand, in trash cans, and stitched them together for that summer’s parade. Soon everybody wanted one, and hot pink fabric was too hard to find. Then another stripe went, so that the colours could be split evenly along the two sides of Market Street.',
        'Now walk a few steps down Castro Street, and stop opposite the big neon sign.',
      ].join('\n\n'),
      photos: [
        {
          file: 'castro/flag.webp',
          caption: 'The flag over Harvey Milk Plaza, with Sutro Tower beyond',
        },
      ],
      callouts: [
        {
          kind: 'history',
          text: 'A giant flag has flown here since November 1997, twenty years after Harvey Milk won his seat.',
        },
      ],
      quiz: {
        question: 'How many stripes did the first rainbow flags have?',
        options: ['Six', 'Seven', 'Eight'],
        answerIndex: 2,
        explanation: 'The 1978 design included hot pink and turquoise.',
      },
    },
    {
      id: '3f45eb43-b696-4616-9e88-4c1ec0520dfb',
      title: 'The Castro Theatre',
      position: { lat: 37.7619, lng: -122.43521 },
      triggerRadiusM: 25,
      directions: 'Walk a few steps down Castro Street and stop opposite the neon sign.',
      audioFile: 'castro/theatre.mp3',
      text: [
        'If this cinema looks a little like a church, that is no accident. Its front is a nod to Mission Dolores, a few blocks away. It opened in 1922, and it was the first movie palace by a young architect named Timothy Pflueger. Inside, the ceiling is shaped like a great tent. For decades, an organist rose out of the floor before the evening film, and finished with the song San Francisco, while the whole house clapped along.',
        'Carry on down Castro, cross Eighteenth Street, and find number five seventy-five, on the left.',
      ].join('\n\n'),
      photos: [
        {
          file: 'castro/theatre.webp',
          caption: 'The Castro’s neon has become the sign of the whole neighbourhood',
        },
      ],
      callouts: [
        {
          kind: 'fun_fact',
          text: 'The neon sign and marquee were restored for the filming of Milk in 2008.',
        },
      ],
      quiz: null,
    },
    {
      id: '6e758d19-6f5b-4d66-825f-609c5b16f287',
      title: 'Harvey Milk’s Camera Shop',
      position: { lat: 37.75958, lng: -122.43481 },
      triggerRadiusM: 25,
      directions:
        'Continue down Castro Street and cross 18th. Number 575 is on the left, shortly before 19th.',
      audioFile: 'castro/camera-shop.mp3',
      text: [
        'In the 1970s this was Castro Camera, and the man behind the counter was Harvey Milk. He lived upstairs, and ran for office from the back of the shop. He lost three times. Then, in 1977, he won a seat as a city supervisor, the first openly gay man elected to public office in California. He served for less than a year, before he and the mayor were shot dead at City Hall. That night, tens of thousands walked from this street, carrying candles.',
        'Our tour ends here. Look down for his plaque, and take his favourite word with you: hope.',
      ].join('\n\n'),
      photos: [
        {
          file: 'castro/camera-shop.webp',
          caption: 'Candles outside 575 Castro Street, November 1978',
        },
      ],
      callouts: [
        {
          kind: 'look_for',
          text: 'Bronze plaques in the pavement along Castro Street make up the Rainbow Honor Walk.',
        },
      ],
      quiz: null,
    },
  ],
  reviews: [
    createReview(
      'Theo Baptiste',
      5,
      2,
      'Stood outside the camera shop and cried a little. Thank you.',
    ),
    createReview('Hannah Pike', 4, 11, 'Lovely, and over too soon. Please add Pink Triangle Park.'),
    createReview(
      'Walt Jennings',
      5,
      24,
      'I carried one of those candles. Told simply, as it should be.',
    ),
    createReview('Giulia Conti', 5, 39, 'A tram from my own city went past at the first stop!'),
    createReview('Sam K.', 4, 58, 'Just the right length before dinner.'),
    createReview('Wei Lin', 4, 83, ''),
    createReview('Niamh Doyle', 5, 120, 'Go after dark for the sign.'),
    createReview(
      'Jonas Brandt',
      3,
      164,
      'Good stories, but the middle two stops are almost on top of each other.',
    ),
  ],
};
