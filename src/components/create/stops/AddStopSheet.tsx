import type { LatLng } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/design-system';

import type { DraftScreenProps } from '../editor/DraftGate';
import { StandingSheet } from '../pin/StandingSheet';
import { describeFileNaming } from './importMessage';

type AddStopSheetProps = DraftScreenProps & {
  /** `position` is null in a museum, and when the creator will place the pin on the map. */
  onAdd: (position: LatLng | null) => void;
  onImport?: () => void;
  onClose: () => void;
};

export function AddStopSheet({ draft, onAdd, onImport, onClose }: AddStopSheetProps): ReactElement {
  const { t } = useTranslation('create');
  const [isLocating, setIsLocating] = useState(false);
  const { type } = draft.content;

  function addAndClose(position: LatLng | null): void {
    onClose();
    onAdd(position);
  }

  function importAndClose(): void {
    onClose();
    onImport?.();
  }

  if (isLocating) {
    return (
      <StandingSheet
        draftId={draft.id}
        onPosition={addAndClose}
        onUseMap={() => addAndClose(null)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t(onImport ? 'stops.addOrImport' : 'stops.add')}
      className="gap-1"
      onClose={onClose}
    >
      {type === 'museum_guide' ? (
        <ListRow
          icon="plus"
          label={t('stops.add')}
          description={t('stops.addMuseumHint')}
          onPress={() => addAndClose(null)}
        />
      ) : (
        <>
          <ListRow
            icon="crosshair"
            label={t('pin.standing')}
            description={t('stops.standingHint')}
            onPress={() => setIsLocating(true)}
          />
          <ListRow
            icon="map"
            label={t('stops.onMap')}
            description={t('stops.onMapHint')}
            onPress={() => addAndClose(null)}
          />
        </>
      )}
      {onImport && (
        <ListRow
          icon="upload"
          label={t('stops.import')}
          description={describeFileNaming(type)}
          onPress={importAndClose}
        />
      )}
    </Sheet>
  );
}
