import type { Picture } from '../kit';
import { drawDoors } from './doors';
import { drawPortico } from './portico';
import { drawMarbleFloor, drawOculus, drawRotunda } from './rotunda';

/** `media/pantheon/cover.webp` is committed as finished artwork and has no scene here. */
export const pictures: Picture[] = [
  { name: 'portico', draw: drawPortico },
  { name: 'portico-inscription', draw: drawPortico, crop: { x: 160, y: 200, width: 460 } },
  { name: 'doors', draw: drawDoors },
  { name: 'dome', draw: drawRotunda },
  { name: 'dome-coffers', draw: drawRotunda, crop: { x: 480, y: 220, width: 440 } },
  { name: 'oculus', draw: drawOculus },
  { name: 'floor', draw: drawMarbleFloor },
];
