import { toLatLng, type LatLng } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStopMarker } from '@/components/map/mapMarkers';
import { Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import type { DraftScreenProps } from '../editor/DraftGate';
import { PinEditor } from './PinEditor';

export function VenuePinScreen({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const { authoring } = useRuntime();
  const { venue, startLat, startLng } = draft.content;
  const position = toLatLng({ lat: startLat, lng: startLng });
  const title = t('fields.venue');

  function moveVenue({ lat, lng }: LatLng): void {
    authoring.editContent(draft.id, (content) => ({ ...content, startLat: lat, startLng: lng }));
  }

  return (
    <PinEditor
      title={title}
      draft={draft}
      position={position}
      markers={
        position
          ? [
              createStopMarker({
                id: 'venue',
                position,
                label: '#',
                state: 'next',
                title: venue,
                accessibilityLabel: title,
              }),
            ]
          : []
      }
      onChange={moveVenue}
    >
      <Text variant="small" tone="secondary">
        {t('pin.venueHint')}
      </Text>
    </PinEditor>
  );
}
