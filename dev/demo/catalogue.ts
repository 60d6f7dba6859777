import type { DemoExperience } from './demoTypes';
import { museumsAndChicago } from './experiences/museumsAndChicago';

/** The flagship walk comes first. */
export const DEMO_EXPERIENCES: DemoExperience[] = [...museumsAndChicago];
