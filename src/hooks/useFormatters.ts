import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceUnits } from '@/i18n/deviceLocale';
import { createFormatters, type Formatters } from '@/i18n/formatters';

import { useSetting } from './useSetting';

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const [units] = useSetting('units');
  return useMemo(() => createFormatters(language, units ?? getDeviceUnits()), [language, units]);
}
