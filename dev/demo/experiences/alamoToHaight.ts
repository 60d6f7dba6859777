import type { DemoExperience } from '../demoTypes';
import { alamoSquareStops } from './alamoSquareStops';
import { alamoToHaightReviews } from './alamoToHaightReviews';
import { haightStops } from './haightStops';

export const alamoToHaight: DemoExperience = {
  id: 'dd587616-6483-4f40-9829-45e0a1e0d350',
  slug: 'alamo-to-haight',
  type: 'route',
  title: 'Painted Ladies to the Summer of Love',
  description:
    'Eight stories, from San Francisco’s most famous houses to its most famous corner.\n\nMeet a confectioner with a tower, a breakfast that burned City Hall, a park saved by one vote and gutters with a secret. There is one short climb at the start and another at the end. It is loveliest in the hour before sunset.',
  language: 'en',
  city: 'San Francisco',
  coverFile: 'alamo-to-haight/cover.webp',
  creator: { displayName: 'Cora Whitlock' },
  exclusive: false,
  narrator: 'slt',
  pronunciations: {
    Diviz: 'dih-viz',
    read: 'reed',

    Buena: 'Bwayna',
    neighbourhood: 'neighborhood',
    neighbours: 'neighbors',
    catalogue: 'catalog',
  },
  stops: [...alamoSquareStops, ...haightStops],
  reviews: alamoToHaightReviews,
};
