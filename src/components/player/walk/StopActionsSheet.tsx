import {
  formatClock,
  getCurrentStopId,
  getLabelNumber,
  getNextStopId,
  type Stop,
} from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { openTranscript } from '../playerNavigation';
import { useTour } from '../useTour';

type StopActionsSheetProps = { stop: Stop; onPlay: (stopId: string) => void; onClose: () => void };

/** What a tap on a stop's pin offers. */
export function StopActionsSheet({ stop, onPlay, onClose }: StopActionsSheetProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const stopId = stop.id;
  const canBeChosen = useTour(
    ({ state }) =>
      ![getNextStopId(state), getCurrentStopId(state), ...state.progress.completedStopIds].includes(
        stopId,
      ),
  );

  function closeAndRun(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet title={`${getLabelNumber(stop)}. ${stop.title}`} onClose={onClose}>
      <ListRow
        icon="play"
        label={t('play')}
        value={formatClock(stop.audioSec)}
        onPress={closeAndRun(() => onPlay(stopId))}
      />
      <ListRow
        icon="file-text"
        label={t('read')}
        onPress={closeAndRun(() => openTranscript(stopId))}
      />
      {canBeChosen && (
        <ListRow
          icon="navigation"
          label={t('walkToNamed', { title: stop.title })}
          onPress={closeAndRun(() => listening.send({ type: 'choose_next', stopId }))}
        />
      )}
    </Sheet>
  );
}
