import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

/** The family mode setting. Turning it on says to disconnect headphones, which expo-audio cannot bypass. */
export function useFamilyMode(): [boolean, (isOn: boolean) => void] {
  const { t } = useTranslation('player');
  const [familyMode, setFamilyMode] = useSetting('familyMode');

  function changeFamilyMode(isOn: boolean): void {
    setFamilyMode(isOn);
    if (isOn) showToast(t('familyNotice'), { tone: 'info' });
  }

  return [familyMode, changeFamilyMode];
}
