import { appLanguageSchema, type AppLanguage } from '@cobbletale/domain';
import { getLocales } from 'expo-localization';

import type { Units } from './formatters';

const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

/** The first of the device's preferred languages that the app speaks, else English. */
export function getDeviceLanguage(): AppLanguage {
  const languages = getLocales().map(
    ({ languageCode }) => appLanguageSchema.safeParse(languageCode).data,
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}

export function getDeviceUnits(): Units {
  const { regionCode, measurementSystem } = getLocales()[0];
  const isImperialRegion = IMPERIAL_REGION_CODES.includes(regionCode ?? '');
  return isImperialRegion && measurementSystem !== 'metric' ? 'imperial' : 'metric';
}
