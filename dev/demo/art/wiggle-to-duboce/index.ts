import type { Picture } from '../kit';
import { drawDogPark, drawSunsetTunnel } from './duboce';
import { drawEveningRide, drawMansion, drawWiggleCorner } from './streets';

export const pictures: Picture[] = [
  { name: 'cover', draw: drawEveningRide },
  { name: 'mansion', draw: drawMansion },
  { name: 'wiggle', draw: drawWiggleCorner },
  { name: 'dog-park', draw: drawDogPark },
  { name: 'tunnel', draw: drawSunsetTunnel },
];
