import type { experience as english } from '../en/experience';

export const experience: typeof english = {};
