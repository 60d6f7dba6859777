import { findStop, getOfferKind, type Stop } from '@cobbletale/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scrim, useIsCompact } from '@/design-system';
import { getNextStop } from '@/listening/guidanceText';

import { DownloadOffer } from '../DownloadOffer';
import { PlayerHeader } from '../PlayerHeader';
import { useTour } from '../useTour';
import { OfferPanel } from './OfferPanel';
import { StopActionsSheet } from './StopActionsSheet';
import { WalkingPanel } from './WalkingPanel';
import { WalkMap } from './WalkMap';

const SCRIM_OVERHANG = 40;

type WalkViewProps = {
  isCovered: boolean;
  stopsButton: ReactNode;
  onPlay: (stopId: string) => void;
  onShowStory: () => void;
};

export function WalkView({
  isCovered,
  stopsButton,
  onPlay,
  onShowStory,
}: WalkViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const offerKind = useTour(({ state }) => getOfferKind(state));
  const offeredStop = useTour(({ experience, state }) =>
    findStop(experience.stops, state.offer?.stopId),
  );
  const nextStop = useTour(getNextStop);
  const [panelHeight, setPanelHeight] = useState(0);
  const [selectedStop, setSelectedStop] = useState<Stop | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const topInset = insets.top + headerHeight;

  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1 justify-end">
      {!isCovered && (
        <>
          <View
            className="absolute inset-x-0 z-10"
            style={{ top: insets.top }}
            onLayout={({ nativeEvent }) =>
              setHeaderHeight(nativeEvent.layout.height || headerHeight)
            }
          >
            <PlayerHeader trailing={stopsButton} />
            <DownloadOffer />
          </View>
          <View
            className={`z-10 rounded-t-sheet border border-b-0 border-line bg-raised ${isCompact ? 'max-h-[66%]' : 'max-h-[58%]'}`}
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height || panelHeight)}
          >
            {offeredStop && offerKind ? (
              <OfferPanel stop={offeredStop} kind={offerKind} onShowStory={onShowStory} />
            ) : (
              <WalkingPanel nextStop={nextStop} onShowStory={onShowStory} />
            )}
          </View>
        </>
      )}
      {/* The map comes last, so that a screen reader or a keyboard reaches its pins last. */}
      {panelHeight > 0 && (
        <WalkMap
          focusedStop={offeredStop ?? nextStop}
          isCovered={isCovered}
          topInset={topInset}
          bottomInset={panelHeight}
          onSelectStop={setSelectedStop}
        />
      )}
      <Scrim edge="top" height={topInset + SCRIM_OVERHANG} />
      {selectedStop && (
        <StopActionsSheet
          stop={selectedStop}
          onPlay={onPlay}
          onClose={() => setSelectedStop(null)}
        />
      )}
    </View>
  );
}
