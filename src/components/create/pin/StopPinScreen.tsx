import { toLatLng, type DraftContent } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StopScreenProps } from '../editor/DraftGate';
import { formatStopName } from '../editor/stopLabels';
import { createDraftMarkers, createRadiusCircles } from './draftMarkers';
import { PinEditor } from './PinEditor';
import { RadiusStepper } from './RadiusStepper';
import type { Neighbour } from './RemotePinNotice';

/** The last pinned stop before `stopIndex`, else the first one after it. */
function findNeighbour(content: DraftContent, stopIndex: number): Neighbour | undefined {
  const pins = content.stops.flatMap((stop, index) => {
    const position = toLatLng(stop);
    return position && index !== stopIndex ? { index, position } : [];
  });
  const pin = pins.findLast(({ index }) => index < stopIndex) ?? pins[0];
  return pin && { name: formatStopName(content, pin.index), position: pin.position };
}

export function StopPinScreen({ draft, stop, stopIndex, onChange }: StopScreenProps): ReactElement {
  const { t } = useTranslation('create');
  return (
    <PinEditor
      title={t('pin.title')}
      draft={draft}
      position={toLatLng(stop)}
      neighbour={findNeighbour(draft.content, stopIndex)}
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
