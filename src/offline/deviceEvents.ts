import { addNetworkStateListener } from 'expo-network';
import i18next, { t } from 'i18next';
import { AppState } from 'react-native';

import { showToast } from '@/design-system/toasts';
import { getDeviceUnits } from '@/i18n/deviceLocale';
import { describeErrorCode } from '@/i18n/errorMessages';
import { createFormatters } from '@/i18n/formatters';

import type { Offline } from './createOffline';
import { keepAwakeDuringTransfers } from './downloadWakeLock';
import type { OfflineNotice } from './notices';

function describeNotice(notice: OfflineNotice): string {
  if (notice.kind === 'write_refused') {
    return t(`library:refused.${notice.write.kind}`, { reason: describeErrorCode(notice.code) });
  }
  const { formatBytes } = createFormatters(i18next.language, getDeviceUnits());
  return t('library:diskFull', { title: notice.title, size: formatBytes(notice.shortfallBytes) });
}

/** Feeds the phone's network and app-state events to a loaded `offline`, and shows its notices. */
export function connectOfflineToDevice(offline: Offline): void {
  addNetworkStateListener(({ isConnected }) => offline.handleNetworkChange(isConnected !== false));
  AppState.addEventListener('change', (status) =>
    offline.handleAppStateChange(status === 'active'),
  );
  keepAwakeDuringTransfers(offline.downloads.transferStore);
  offline.onNotice((notice) => showToast(describeNotice(notice), { tone: 'danger' }));
}
