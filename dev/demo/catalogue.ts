import type { DemoExperience } from './demoTypes';
import { alamoToHaight } from './experiences/alamoToHaight';
import { museumsAndChicago } from './experiences/museumsAndChicago';

/** The flagship walk comes first. */
export const DEMO_EXPERIENCES: DemoExperience[] = [alamoToHaight, ...museumsAndChicago];
