import type { DemoExperience } from './demoTypes';
import { alamoToHaight } from './experiences/alamoToHaight';
import { castro } from './experiences/castro';
import { goldenGatePark } from './experiences/goldenGatePark';
import { museumsAndChicago } from './experiences/museumsAndChicago';
import { wiggleToDuboce } from './experiences/wiggleToDuboce';

/** The flagship walk comes first. */
export const DEMO_EXPERIENCES: DemoExperience[] = [
  alamoToHaight,
  castro,
  goldenGatePark,
  wiggleToDuboce,
  ...museumsAndChicago,
];
