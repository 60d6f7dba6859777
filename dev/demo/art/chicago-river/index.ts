import type { Picture } from '../kit';
import {
  drawBridgeScene,
  drawCover,
  drawMarinaScene,
  drawMartScene,
  drawWrigleyScene,
} from './scenes';

export const pictures: Picture[] = [
  { name: 'cover', draw: drawCover },
  { name: 'bridge', draw: drawBridgeScene },
  { name: 'wrigley', draw: drawWrigleyScene },
  { name: 'wrigley-clock', draw: drawWrigleyScene, crop: { x: 320, y: 100, width: 480 } },
  { name: 'marina-city', draw: drawMarinaScene },
  { name: 'marina-city-balconies', draw: drawMarinaScene, crop: { x: 390, y: 360, width: 420 } },
  { name: 'mart', draw: drawMartScene },
];
