import type { DemoExperience } from '../demoTypes';
import { chicagoLoop } from './chicagoLoop';
import { chicagoRiver } from './chicagoRiver';
import { navigationMuseum } from './navigationMuseum';
import { pantheon } from './pantheon';
import { piccoliNavigatori } from './piccoliNavigatori';

export const museumsAndChicago: DemoExperience[] = [
  navigationMuseum,
  piccoliNavigatori,
  pantheon,
  chicagoRiver,
  chicagoLoop,
];
