import type { Picture } from '../kit';
import { drawGallery } from './gallery';
import { drawArrival, drawOwnRoute } from './streetScenes';

const PORTRAIT = { size: { width: 900, height: 1100 }, crop: { x: 232, y: 0, width: 736 } };

export const onboardingPictures: Picture[] = [
  { name: 'arrive', draw: drawArrival, ...PORTRAIT },
  { name: 'museum', draw: drawGallery, ...PORTRAIT },
  { name: 'record', draw: drawOwnRoute, ...PORTRAIT },
];
