import type { Picture } from '../kit';
import { drawGreatFire } from './fire';
import { drawDeadHouse, drawWesterfeldHouse } from './houses';
import { drawPaintedLadies, drawPostcardView } from './paintedLadies';
import { drawBuenaVista, drawPanhandle } from './parks';
import { drawDivisadero, drawHaightAshbury } from './streets';

export const pictures: Picture[] = [
  { name: 'cover', draw: drawPostcardView },
  { name: 'painted-ladies', draw: drawPaintedLadies },
  { name: 'painted-ladies-gables', draw: drawPaintedLadies, crop: { x: 350, y: 170, width: 500 } },
  { name: 'painted-ladies-porches', draw: drawPostcardView, crop: { x: 440, y: 400, width: 440 } },
  { name: 'hilltop', draw: drawGreatFire },
  { name: 'hilltop-crowd', draw: drawGreatFire, crop: { x: 150, y: 290, width: 680 } },
  { name: 'hilltop-tents', draw: drawGreatFire, crop: { x: 690, y: 470, width: 500 } },
  { name: 'westerfeld', draw: drawWesterfeldHouse },
  { name: 'westerfeld-tower', draw: drawWesterfeldHouse, crop: { x: 370, y: 30, width: 580 } },
  { name: 'divisadero', draw: drawDivisadero },
  { name: 'divisadero-marquee', draw: drawDivisadero, crop: { x: 340, y: 370, width: 540 } },
  { name: 'panhandle', draw: drawPanhandle },
  { name: 'panhandle-path', draw: drawPanhandle, crop: { x: 310, y: 400, width: 540 } },
  { name: 'buena-vista', draw: drawBuenaVista },
  { name: 'buena-vista-stones', draw: drawBuenaVista, crop: { x: 320, y: 555, width: 460 } },
  { name: 'haight-ashbury', draw: drawHaightAshbury },
  { name: 'haight-ashbury-sign', draw: drawHaightAshbury, crop: { x: 700, y: 240, width: 480 } },
  { name: 'haight-ashbury-shops', draw: drawHaightAshbury, crop: { x: 170, y: 380, width: 580 } },
  { name: 'dead-house', draw: drawDeadHouse },
  { name: 'dead-house-steps', draw: drawDeadHouse, crop: { x: 400, y: 420, width: 520 } },
];
