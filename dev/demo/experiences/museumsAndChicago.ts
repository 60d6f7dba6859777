import type { DemoExperience } from '../demoTypes';
import { navigationMuseum } from './navigationMuseum';
import { piccoliNavigatori } from './piccoliNavigatori';

export const museumsAndChicago: DemoExperience[] = [navigationMuseum, piccoliNavigatori];
