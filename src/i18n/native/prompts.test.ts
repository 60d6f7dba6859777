import { expect, it } from 'vitest';

import en from './en.json';
import es from './es.json';
import fr from './fr.json';

it.each(Object.entries({ es, fr }))('%s has every permission prompt', (_language, { ios }) => {
  expect(Object.keys(ios)).toEqual(Object.keys(en.ios));
});
