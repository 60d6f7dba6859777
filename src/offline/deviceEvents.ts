import type { Review } from '@cobbletale/domain';
import { addNetworkStateListener } from 'expo-network';
import i18next, { t } from 'i18next';
import { AppState } from 'react-native';

import { showToast } from '@/design-system/toasts';
import { getDeviceUnits } from '@/i18n/deviceLocale';
import { describeErrorCode } from '@/i18n/errorMessages';
import { createFormatters } from '@/i18n/formatters';
import type { DeviceService } from '@/services/device';

import type { Offline } from './createOffline';
import { subscribeToDownloadEvents } from './downloadEvents';
import { keepAwakeDuringTransfers } from './downloadWakeLock';
import type { OfflineNotice } from './notices';

function describeNotice(notice: OfflineNotice): string {
  if (notice.kind === 'write_refused') {
    return t(`library:refused.${notice.write.kind}`, { reason: describeErrorCode(notice.code) });
  }
  const { formatBytes } = createFormatters(i18next.language, getDeviceUnits());
  return t('library:diskFull', { title: notice.title, size: formatBytes(notice.shortfallBytes) });
}

function describeAcceptedReview(review: Review | null): string {
  if (!review) return t('reviews:status.deleted');
  const isNewlyPublic = review.editedAt === null && review.hiddenReason === null;
  return t(isNewlyPublic ? 'reviews:status.posted' : 'reviews:status.updated');
}

/** Feeds the phone's network and app-state events to a loaded `offline`, and shows its notices. */
export function connectOfflineToDevice(offline: Offline, device: DeviceService): void {
  addNetworkStateListener(({ isConnected }) => offline.handleNetworkChange(isConnected !== false));
  AppState.addEventListener('change', (status) =>
    offline.handleAppStateChange(status === 'active'),
  );
  keepAwakeDuringTransfers(offline.downloads.transferStore);
  offline.onNotice((notice) => showToast(describeNotice(notice), { tone: 'danger' }));
  offline.reviews.onAccepted((_experienceId, review) => showToast(describeAcceptedReview(review)));
  subscribeToDownloadEvents(offline.downloads.store, (event, { summary: { title, type } }) => {
    if (event === 'finished' && type !== 'museum_guide')
      showToast(t('library:events.walkFinished'));
    else void device.announce(t(`library:events.${event}`, { title }));
  });
}
