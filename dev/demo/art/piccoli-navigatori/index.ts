import type { Picture } from '../kit';
import { drawShipInBottle } from './shipInBottle';

export const pictures: Picture[] = [{ name: 'cover', draw: drawShipInBottle }];
