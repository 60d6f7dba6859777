import { createGeofences, toLatLng } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StopScreenProps } from '../editor/DraftGate';
import { createDraftMarkers, createRadiusCircles } from './draftMarkers';
import { PinEditor } from './PinEditor';
import { RadiusStepper } from './RadiusStepper';

export function StopPinScreen({ draft, stop, stopIndex, onChange }: StopScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const { stops } = draft.content;
  const neighbour = createGeofences(stops.slice(0, stopIndex)).at(-1) ?? createGeofences(stops)[0];
  return (
    <PinEditor
      title={t('pin.title')}
      draft={draft}
      position={toLatLng(stop)}
      nearbyPosition={neighbour?.centre}
      markers={createDraftMarkers(draft.content, { selectedStopId: stop.id })}
      circles={createRadiusCircles([stop])}
      onChange={({ lat, lng }) => onChange({ lat, lng })}
    >
      <RadiusStepper
        radiusM={stop.triggerRadiusM}
        onChange={(triggerRadiusM) => onChange({ triggerRadiusM })}
      />
    </PinEditor>
  );
}
