import { STATUS_BY_ERROR_CODE } from '@cobbletale/domain';
import { expect, it } from 'vitest';

import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import nativeEn from './native/en.json';
import nativeEs from './native/es.json';
import nativeFr from './native/fr.json';

/** Replaces each string with its sorted placeholder names, and an empty string with null. */
function listPlaceholders(node: string | object): unknown {
  if (typeof node === 'string')
    return node ? [...new Set(node.match(/(?<=\{\{)\w+/g))].sort() : null;
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, listPlaceholders(child)]),
  );
}

it.each([
  ['es', { es, nativeEs }],
  ['fr', { fr, nativeFr }],
])('%s has the keys and placeholders of English', (_language, resources) => {
  expect(Object.values(resources).map(listPlaceholders)).toEqual(
    [en, nativeEn].map(listPlaceholders),
  );
});

it('words every refusal code', () => {
  expect(Object.keys(en.errors.codes).sort()).toEqual(Object.keys(STATUS_BY_ERROR_CODE).sort());
});
