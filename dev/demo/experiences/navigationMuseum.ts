import type { DemoExperience } from '../demoTypes';
import { TEST_LOGINS } from '../testLogins';
import { compass, chipLog, traverseBoard } from './navigationMuseumStops/deckGallery';
import { astrolabe, sextant, chronometer } from './navigationMuseumStops/starRoom';
import { stickChart, fresnelLens } from './navigationMuseumStops/upperFloors';
import { createReview } from './reviewers';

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
