import {
  formatCoordinates,
  parseCoordinates,
  type CoordinatesFault,
  type LatLng,
} from '@cobbletale/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { LocalDraft } from '@/authoring/localDraft';
import { GuardedButton } from '@/components/common/GuardedButton';
import { MapCanvas } from '@/components/map/MapCanvas';
import { Button, Page, PageFooter, TextField } from '@/design-system';
import type { MapCamera, MapViewProps } from '@/services/map';

import { EditorTitleBar } from '../editor/EditorTitleBar';
import { useEditorBack } from '../editor/useEditorBack';
import { MapHint } from './MapHint';
import { StandingSheet } from './StandingSheet';
import { useInitialCamera } from './useInitialCamera';

const PIN_ZOOM = 17.7;

type PinEditorProps = Pick<MapViewProps, 'markers' | 'circles'> & {
  title: string;
  draft: LocalDraft;
  position: LatLng | null;
  /** Where the map starts while there is no `position`. */
  nearbyPosition?: LatLng;
  onChange: (position: LatLng) => void;
  children?: ReactNode;
};

function createPinCamera(centre: LatLng | undefined): MapCamera | undefined {
  return centre && { kind: 'centre', centre, zoom: PIN_ZOOM };
}

/** Places one pin: by a tap on the map, from the phone's position, or from pasted coordinates. */
export function PinEditor({
  title,
  draft,
  position,
  nearbyPosition,
  onChange,
  children,
  ...overlays
}: PinEditorProps): ReactElement {
  const { t, i18n } = useTranslation(['create', 'common']);
  const navigateBack = useEditorBack();
  const initialCamera = useInitialCamera(draft.content.city);
  const [pinCamera, setPinCamera] = useState(() => createPinCamera(position ?? nearbyPosition));
  const [typedText, setTypedText] = useState<string | null>(null);
  const [fault, setFault] = useState<CoordinatesFault | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  function placePin(nextPosition: LatLng): void {
    setTypedText(null);
    setFault(null);
    onChange(nextPosition);
  }

  function placePinAtFix(fix: LatLng): void {
    setIsLocating(false);
    setPinCamera(createPinCamera(fix));
    placePin(fix);
  }

  function changeText(text: string): void {
    setTypedText(text);
    setFault(null);
    const parsed = parseCoordinates(text, i18n.language);
    if ('fault' in parsed) return;
    setPinCamera(createPinCamera(parsed.position));
    onChange(parsed.position);
  }

  /** Shows the fault of unreadable text, and returns whether the text is valid. */
  function validateText(): boolean {
    if (!typedText?.trim()) return true;
    const parsed = parseCoordinates(typedText, i18n.language);
    if ('fault' in parsed) setFault(parsed.fault);
    return 'position' in parsed;
  }

  function closeIfValid(): void {
    if (validateText()) navigateBack();
  }

  return (
    <Page>
      <EditorTitleBar title={title} draft={draft} />
      <View className="flex-1 items-end overflow-hidden">
        <MapCanvas
          isInteractive
          camera={pinCamera ?? initialCamera}
          onPress={placePin}
          onLongPress={placePin}
          {...overlays}
        />
        <Button
          label={t('pin.standing')}
          icon="crosshair"
          variant="overlay"
          size="small"
          className="m-3"
          onPress={() => setIsLocating(true)}
        />
        <MapHint text={t(position ? 'pin.moveHint' : 'pin.placeHint')} />
      </View>
      <ScrollView
        className="grow-0"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-gutter pt-3"
      >
        <TextField
          label={t('pin.coordinates')}
          placeholder={t('pin.coordinatesPlaceholder')}
          value={typedText ?? (position ? formatCoordinates(position) : '')}
          error={fault ? t(`pin.faults.${fault}`) : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={changeText}
          onBlur={validateText}
        />
        {children}
      </ScrollView>
      <PageFooter>
        <GuardedButton label={t('common:done')} onPress={closeIfValid} />
      </PageFooter>
      {isLocating && (
        <StandingSheet
          onPosition={placePinAtFix}
          onUseMap={() => setIsLocating(false)}
          onClose={() => setIsLocating(false)}
        />
      )}
    </Page>
  );
}
