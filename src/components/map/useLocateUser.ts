import type { LatLng } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns a function that asks for location and reads a position. Without one, it tells the user why. */
export function useLocateUser(): () => Promise<LatLng | null> {
  const { t } = useTranslation(['map', 'common']);
  const { position: positionStore, services } = useRuntime();

  return async () => {
    await positionStore.requestAccess();
    await positionStore.refresh();
    const { access, position } = positionStore.getState();
    if (position) return position;

    if (access === 'denied') {
      const action = { label: t('common:openSettings'), onPress: services.device.openSettings };
      showToast(t('locationDenied'), { tone: 'info', action });
    } else if (access === 'undetermined') {
      showToast(t('locationDenied'), { tone: 'info' });
    } else {
      showToast(t(access === 'services_off' ? 'locationOff' : 'noPosition'), { tone: 'info' });
    }
    return null;
  };
}
