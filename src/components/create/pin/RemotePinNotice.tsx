import {
  computeDistanceM,
  findSwappedPosition,
  isPinRemote,
  type LatLng,
} from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import { NoticeRow } from '../editor/NoticeRow';

/** The pinned stop next to the one being placed. */
export type Neighbour = { name: string; position: LatLng };

type RemotePinNoticeProps = {
  position: LatLng;
  neighbour: Neighbour;
  onSwap: (position: LatLng) => void;
};

export function RemotePinNotice({
  position,
  neighbour,
  onSwap,
}: RemotePinNoticeProps): ReactElement | null {
  const { t } = useTranslation('create');
  const { formatDistance } = useFormatters();
  if (!isPinRemote(position, neighbour.position)) return null;

  const distance = formatDistance(computeDistanceM(position, neighbour.position));
  const message = t('pin.remote', { distance, name: neighbour.name });
  const swappedPosition = findSwappedPosition(position, neighbour.position);
  return (
    <NoticeRow
      icon="alert-triangle"
      message={swappedPosition ? `${message} ${t('pin.swapHint')}` : message}
      action={swappedPosition && { label: t('pin.swap'), onPress: () => onSwap(swappedPosition) }}
    />
  );
}
