import type { create as english } from '../en/create';

export const create: typeof english = {};
