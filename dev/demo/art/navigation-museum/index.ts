import type { Picture } from '../kit';
import { drawAstrolabe } from './astrolabe';
import { drawChipLog } from './chipLog';
import { drawChronometer } from './chronometer';
import { drawCompass } from './compass';
import { drawCover } from './cover';
import { drawLens } from './lens';
import { drawSextant } from './sextant';
import { drawStickChart } from './stickChart';
import { drawTraverseBoard } from './traverseBoard';

export const pictures: Picture[] = [
  { name: 'cover', draw: drawCover },
  { name: 'compass', draw: drawCompass },
  { name: 'compass-north', draw: drawCompass, crop: { x: 380, y: 160, width: 400 } },
  { name: 'compass-gimbal', draw: drawCompass, crop: { x: 600, y: 250, width: 420 } },
  { name: 'chip-log', draw: drawChipLog },
  { name: 'chip-log-glass', draw: drawChipLog, crop: { x: 40, y: 330, width: 560 } },
  { name: 'chip-log-chip', draw: drawChipLog, crop: { x: 550, y: 440, width: 460 } },
  { name: 'traverse-board', draw: drawTraverseBoard },
  { name: 'traverse-board-pegs', draw: drawTraverseBoard, crop: { x: 480, y: 220, width: 380 } },
  { name: 'astrolabe', draw: drawAstrolabe },
  { name: 'astrolabe-scale', draw: drawAstrolabe, crop: { x: 270, y: 200, width: 420 } },
  { name: 'sextant', draw: drawSextant },
  { name: 'sextant-scale', draw: drawSextant, crop: { x: 420, y: 470, width: 380 } },
  { name: 'sextant-mirrors', draw: drawSextant, crop: { x: 260, y: 115, width: 520 } },
  { name: 'chronometer', draw: drawChronometer },
  { name: 'chronometer-dial', draw: drawChronometer, crop: { x: 360, y: 230, width: 480 } },
  { name: 'stick-chart', draw: drawStickChart },
  { name: 'stick-chart-shells', draw: drawStickChart, crop: { x: 350, y: 240, width: 360 } },
  { name: 'lens', draw: drawLens },
  { name: 'lens-bullseye', draw: drawLens, crop: { x: 390, y: 286, width: 420 } },
];
