import {
  appendStop,
  getMaxStopCount,
  insertStop,
  moveStop,
  removeStop,
  type LatLng,
} from '@cobbletale/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { LocalDraft } from '@/authoring/localDraft';
import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { createId } from '@/services/ids';

import { formatStopName } from '../editor/stopLabels';
import { getStopHref } from '../editorRoutes';

type StopActions = {
  /** Adds a stop and opens it. On a route, one without a `position` opens on its pin. */
  addStop: (position: LatLng | null) => void;
  openStop: (stopId: string) => void;
  reorderStop: (stopId: string, targetIndex: number) => void;
  /** Deletes the stop, and offers to undo that. */
  deleteStop: (stopIndex: number) => void;
};

/** With `navigation` set to `replace`, an opened stop replaces the current screen. */
export function useStopActions(
  { id, content }: LocalDraft,
  navigation: 'push' | 'replace' = 'push',
): StopActions {
  const { t } = useTranslation('create');
  const { editContent } = useRuntime().authoring;
  const openStop = (stopId: string): void => router[navigation](getStopHref(id, stopId));

  return {
    addStop(position) {
      const limit = getMaxStopCount(content.type);
      if (content.stops.length >= limit)
        return showToast(t('stops.full', { limit }), { tone: 'info' });
      const stopId = createId();
      editContent(id, (current) => appendStop(current, stopId, position));
      openStop(stopId);
      if (!position && content.type !== 'museum_guide') router.push(getStopHref(id, stopId, 'pin'));
    },
    openStop,
    reorderStop(stopId, targetIndex) {
      editContent(id, (current) => moveStop(current, stopId, targetIndex));
    },
    deleteStop(stopIndex) {
      const stop = content.stops[stopIndex];
      if (!stop) return;
      editContent(id, (current) => removeStop(current, stop.id));
      showToast(t('stops.deleted', { name: formatStopName(content, stopIndex) }), {
        tone: 'info',
        action: {
          label: t('undo'),
          onPress: () => editContent(id, (current) => insertStop(current, stop, stopIndex)),
        },
      });
    },
  };
}
