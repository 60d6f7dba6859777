import type { Picture } from '../kit';
import { drawCarousel } from './carousel';
import { drawConservatoryAtDusk, drawConservatoryAtNight } from './conservatory';
import { drawAlvordBridge, drawHippieHill } from './meadow';

export const pictures: Picture[] = [
  { name: 'cover', draw: drawConservatoryAtNight },
  { name: 'conservatory', draw: drawConservatoryAtDusk },
  {
    name: 'conservatory-dome',
    draw: drawConservatoryAtNight,
    crop: { x: 320, y: 170, width: 560 },
  },
  { name: 'hippie-hill', draw: drawHippieHill },
  { name: 'carousel', draw: drawCarousel },
  { name: 'bridge', draw: drawAlvordBridge },
];
