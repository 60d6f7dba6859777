import type { LatLng } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/design-system';

import { StandingSheet } from '../pin/StandingSheet';

type AddStopSheetProps = {
  /** `position` is null when the creator will place the pin on the map. */
  onAdd: (position: LatLng | null) => void;
  onClose: () => void;
};

export function AddStopSheet({ onAdd, onClose }: AddStopSheetProps): ReactElement {
  const { t } = useTranslation('create');
  const [isLocating, setIsLocating] = useState(false);
  if (isLocating)
    return <StandingSheet onPosition={onAdd} onUseMap={() => onAdd(null)} onClose={onClose} />;
  return (
    <Sheet title={t('stops.add')} className="gap-1" onClose={onClose}>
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
        onPress={() => onAdd(null)}
      />
    </Sheet>
  );
}
