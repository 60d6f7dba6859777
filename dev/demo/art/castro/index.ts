import type { Picture } from '../kit';
import { drawRainbowFlag } from './flag';
import { drawCameraShop, drawCastroStreet, drawCastroTheatre, drawStreetcarStop } from './streets';

export const pictures: Picture[] = [
  { name: 'cover', draw: drawCastroStreet },
  { name: 'streetcar', draw: drawStreetcarStop },
  { name: 'flag', draw: drawRainbowFlag },
  { name: 'theatre', draw: drawCastroTheatre },
  { name: 'camera-shop', draw: drawCameraShop },
];
