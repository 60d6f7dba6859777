import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuardedButton } from '@/components/common/GuardedButton';

import type { DraftScreenProps } from '../editor/DraftGate';
import { AddStopSheet } from '../stops/AddStopSheet';
import { useStopActions } from '../stops/useStopActions';

type NextStopButtonProps = DraftScreenProps & { nextStopId: string | undefined };

/** Opens the stop with `nextStopId` instead of the current one, or a new stop when there is none. */
export function NextStopButton({ draft, nextStopId }: NextStopButtonProps): ReactElement {
  const { t } = useTranslation('create');
  const { addStop, openStop } = useStopActions(draft, 'replace');
  const [isAdding, setIsAdding] = useState(false);

  function openNextStop(): void {
    if (nextStopId) openStop(nextStopId);
    else if (draft.content.type === 'museum_guide') addStop(null);
    else setIsAdding(true);
  }

  return (
    <>
      <GuardedButton
        label={t('stop.next')}
        icon={nextStopId ? undefined : 'plus'}
        className="shrink grow-[3]"
        onPress={openNextStop}
      />
      {isAdding && (
        <AddStopSheet draft={draft} onAdd={addStop} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
