import type { DemoReview } from '../demoTypes';
import { createReview } from './reviewers';

export const alamoToHaightReviews: DemoReview[] = [
  createReview(
    'Priya Raman',
    5,
    1,
    'Phone in my pocket the whole way, and each story began just as we got there. The 1906 stop gave me goosebumps.',
  ),
  createReview(
    'Tom Ellery',
    5,
    3,
    'I have lived four blocks from Buena Vista for eleven years and never knew about the gutters. Went back the next morning and found half a date.',
  ),
  createReview('Marisol Vega', 5, 6, 'Like walking with a friend who has read everything.'),
  createReview(
    'Jonas Brandt',
    4,
    9,
    'Clear directions and good stories. The first climb is steeper than it looks on the map.',
  ),
  createReview(
    'Aiko Mori',
    5,
    12,
    'English is my second language, so I slowed it down a little and read along. Very easy to follow.',
  ),
  createReview(
    'Dev Kapoor',
    5,
    16,
    'Our kids (7 and 10) fought over the quiz questions and forgot to complain about walking. Ham and eggs for dinner, by request.',
  ),
  createReview(
    'Hannah Pike',
    5,
    21,
    'Start an hour before sunset. The houses glow, and you reach Haight Street as the signs come on 🌇',
  ),
  createReview(
    'Oluwaseun A.',
    5,
    27,
    'Glad it tells what happened to the Fillmore and not only the pretty parts.',
  ),
  createReview(
    'Chloé Marchand',
    5,
    33,
    'Très belle balade. Downloaded it at the hotel and used no data at all.',
  ),
  createReview(
    'Ben Sorensen',
    4,
    40,
    'Fell Street is loud at rush hour, so bring proper headphones. Otherwise excellent.',
  ),
  createReview('Wei Lin', 5, 48, ''),
  createReview(
    'Ruth Abelson',
    5,
    55,
    'I was nineteen in 1967 and I ate that stew. She has it right, including the doorways.',
  ),
  createReview('Mateo Ferrer', 5, 63, 'Saved by one vote! I have told everyone I know.'),
  createReview(
    'Niamh Doyle',
    5,
    74,
    'Stopped for a long lunch on Divisadero and it picked up exactly where we left off.',
  ),
  createReview(
    'Sam K.',
    3,
    86,
    'Well made, but I came for the music history and only the last two stops are really about that.',
  ),
  createReview(
    'Farah Haddad',
    5,
    97,
    'I am hard of hearing and read every stop instead. Nothing was missing.',
  ),
  createReview(
    'Giulia Conti',
    5,
    112,
    'Short stories, no filler. Perfect for a first morning in the city.',
  ),
  createReview(
    'Walt Jennings',
    4,
    130,
    'A good route. I would have liked a proper stop at Janis Joplin’s place, since you walk right past it.',
  ),
  createReview('Anya Petrova', 5, 149, '“Built on cake” made me laugh out loud in the street.'),
  createReview('Kofi Boateng', 5, 171, 'Better than the bus tour we paid for the day before.'),
  createReview(
    'Jess and Rob',
    5,
    198,
    'Did this on our anniversary with the dog. Three parks, so she gives it five stars too.',
  ),
  createReview('Lars Nyberg', 4, 226, ''),
  createReview(
    'Min-jun Seo',
    5,
    260,
    'The look-for tips changed how I see the houses. I now point out square bay windows to anyone who will listen.',
  ),
  createReview(
    'Dolores Quinn',
    5,
    301,
    'I send every house guest on this one. Take a jacket; the fog comes up the Panhandle around four.',
  ),
];
