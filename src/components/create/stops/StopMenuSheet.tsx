import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDraft } from '@/authoring/localDraft';
import { ListRow, Sheet, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { formatStopName } from '../editor/stopLabels';
import { useStopActions } from './useStopActions';

type StopMenuSheetProps = { draft: LocalDraft; stopId: string; onClose: () => void };

/** Stays open between moves, so that a stop can go several positions without dragging. */
export function StopMenuSheet({ draft, stopId, onClose }: StopMenuSheetProps): ReactElement {
  const { t } = useTranslation('create');
  const { reorderStop, deleteStop } = useStopActions(draft);
  const { device } = useRuntime().services;
  const { stops } = draft.content;
  const stopIndex = stops.findIndex(({ id }) => id === stopId);
  const lastIndex = stops.length - 1;
  const moves = [
    { icon: 'arrow-up', label: t('stops.moveUp'), targetIndex: Math.max(0, stopIndex - 1) },
    {
      icon: 'arrow-down',
      label: t('stops.moveDown'),
      targetIndex: Math.min(lastIndex, stopIndex + 1),
    },
    { icon: 'chevrons-up', label: t('stops.moveFirst'), targetIndex: 0 },
    { icon: 'chevrons-down', label: t('stops.moveLast'), targetIndex: lastIndex },
  ] as const;

  function moveToIndex(targetIndex: number): void {
    reorderStop(stopId, targetIndex);
    void device.announce(t('stops.position', { position: targetIndex + 1, total: stops.length }));
  }

  function deleteAndClose(): void {
    onClose();
    deleteStop(stopIndex);
  }

  return (
    <Sheet title={formatStopName(draft.content, stopIndex)} onClose={onClose}>
      <Text tone="secondary" className="mb-1">
        {t('stops.position', { position: stopIndex + 1, total: stops.length })}
      </Text>
      {moves.map(({ icon, label, targetIndex }) => (
        <ListRow
          key={icon}
          icon={icon}
          label={label}
          trailing={null}
          disabled={targetIndex === stopIndex}
          onPress={() => moveToIndex(targetIndex)}
        />
      ))}
      <ListRow
        icon="trash-2"
        tone="danger"
        label={t('stop.delete')}
        trailing={null}
        onPress={deleteAndClose}
      />
    </Sheet>
  );
}
