import {
  computeDistanceM,
  formatCoordinates,
  parseCoordinates,
  type CoordinatesFault,
  type LatLng,
} from '@cobbletale/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { LocalDraft } from '@/authoring/localDraft';
import { GuardedButton } from '@/components/common/GuardedButton';
import { MapCanvas } from '@/components/map/MapCanvas';
import { Button, Page, PageFooter, TextField } from '@/design-system';
import type { MapCamera, MapViewProps } from '@/services/map';

import { EditorTitleBar } from '../editor/EditorTitleBar';
import { useEditorBack } from '../editor/useEditorBack';
import { addUserMarker } from './draftMarkers';
import { MapHint } from './MapHint';
import { RemotePinNotice, type Neighbour } from './RemotePinNotice';
import { StandingSheet } from './StandingSheet';
import { useInitialCamera } from './useInitialCamera';
import { useLivePosition } from './useLivePosition';

const PIN_ZOOM = 17.7;
/** A creator within this distance of the neighbouring stop is taken to be walking the route. */
const ON_SITE_DISTANCE_M = 2000;

type PinEditorProps = Pick<MapViewProps, 'markers' | 'circles'> & {
  title: string;
  draft: LocalDraft;
  position: LatLng | null;
  neighbour?: Neighbour;
  onChange: (position: LatLng) => void;
  children?: ReactNode;
};

function createPinCamera(centre: LatLng | undefined): MapCamera | undefined {
  return centre && { kind: 'centre', centre, zoom: PIN_ZOOM };
}

/** Where the map of an unpinned stop opens: on a creator who is near `neighbourPosition`, else there. */
function chooseStartPosition(
  neighbourPosition: LatLng | undefined,
  userPosition: LatLng | undefined,
): LatLng | undefined {
  const isOnSite =
    neighbourPosition &&
    userPosition &&
    computeDistanceM(neighbourPosition, userPosition) < ON_SITE_DISTANCE_M;
  return isOnSite ? userPosition : neighbourPosition;
}

/** Places one pin: by a tap on the map, from the phone's position, or from pasted coordinates. */
export function PinEditor({
  title,
  draft,
  position,
  neighbour,
  onChange,
  children,
  markers = [],
  circles,
}: PinEditorProps): ReactElement {
  const { t, i18n } = useTranslation(['create', 'common']);
  const navigateBack = useEditorBack();
  const livePosition = useLivePosition();
  const initialCamera = useInitialCamera(draft.content.city, livePosition?.first);
  const [neighbourPosition] = useState(neighbour?.position);
  const startPosition = chooseStartPosition(neighbourPosition, livePosition?.first);
  const startCamera = useMemo(() => createPinCamera(startPosition), [startPosition]);
  const [pinCamera, setPinCamera] = useState(() => createPinCamera(position ?? undefined));
  const camera = pinCamera ?? startCamera ?? initialCamera;
  const [earlierPositions, setEarlierPositions] = useState<LatLng[]>([]);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [fault, setFault] = useState<CoordinatesFault | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  /** Keeps a late first fix from moving a map that the creator has already used. */
  function freezeCamera(): void {
    setPinCamera(camera);
  }

  function saveUndoPosition(): void {
    if (position) setEarlierPositions([...earlierPositions, position]);
  }

  function setPosition(nextPosition: LatLng): void {
    setTypedText(null);
    setFault(null);
    onChange(nextPosition);
  }

  function placePin(nextPosition: LatLng): void {
    freezeCamera();
    saveUndoPosition();
    setPosition(nextPosition);
  }

  function placeAndCentrePin(nextPosition: LatLng): void {
    setPinCamera(createPinCamera(nextPosition));
    setPosition(nextPosition);
  }

  function placePinAtFix(fix: LatLng): void {
    setIsLocating(false);
    saveUndoPosition();
    placeAndCentrePin(fix);
  }

  function undoMove(): void {
    const earlierPosition = earlierPositions.at(-1);
    setEarlierPositions(earlierPositions.slice(0, -1));
    if (earlierPosition) placeAndCentrePin(earlierPosition);
  }

  function changeText(text: string): void {
    // A run of keystrokes is one move.
    if (typedText === null) saveUndoPosition();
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
      <View className="flex-1 flex-row items-start overflow-hidden">
        <MapCanvas
          isInteractive
          camera={camera}
          onPress={placePin}
          onLongPress={placePin}
          onUserPan={freezeCamera}
          markers={addUserMarker(markers, livePosition?.latest)}
          circles={circles}
        />
        {earlierPositions.length > 0 && (
          <Button
            label={t('undo')}
            icon="corner-up-left"
            variant="overlay"
            size="small"
            className="ml-3 mt-3"
            onPress={undoMove}
          />
        )}
        <Button
          label={t('pin.standing')}
          icon="crosshair"
          variant="overlay"
          size="small"
          className="ml-auto mr-3 mt-3 shrink"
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
        {position && neighbour && (
          <RemotePinNotice position={position} neighbour={neighbour} onSwap={placeAndCentrePin} />
        )}
        {children}
      </ScrollView>
      <PageFooter>
        <GuardedButton label={t('common:done')} onPress={closeIfValid} />
      </PageFooter>
      {isLocating && (
        <StandingSheet
          draftId={draft.id}
          onPosition={placePinAtFix}
          onUseMap={() => setIsLocating(false)}
          onClose={() => setIsLocating(false)}
        />
      )}
    </Page>
  );
}
