import type { AppLanguage } from '@cobbletale/domain';
import i18next from 'i18next';

import { getDeviceLanguage } from './deviceLocale';

/** Switches the interface to `setting`, or to the device's language when `setting` is null. */
export function applyLanguage(setting: AppLanguage | null): void {
  const language = setting ?? getDeviceLanguage();
  if (language !== i18next.language) void i18next.changeLanguage(language);
}
