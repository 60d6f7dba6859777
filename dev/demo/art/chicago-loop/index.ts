import type { Picture } from '../kit';
import { drawFountainScene } from './fountain';
import { drawPlanetarium } from './planetarium';
import { drawTheatre } from './theatre';
import { drawWaterTower } from './waterTower';
import { drawWillisScene } from './willisTower';

export const pictures: Picture[] = [
  { name: 'cover', draw: drawFountainScene },
  { name: 'water-tower', draw: drawWaterTower },
  { name: 'theatre', draw: drawTheatre },
  { name: 'willis-tower', draw: drawWillisScene },
  { name: 'planetarium', draw: drawPlanetarium },
];
