import { findStop, type Stop } from '@cobbletale/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scrim } from '@/design-system';
import { getNextStop } from '@/listening/guidanceText';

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
  notice: ReactNode;
  onShowStory: () => void;
};

export function WalkView({
  isCovered,
  stopsButton,
  notice,
  onShowStory,
}: WalkViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offeredStop = useTour(({ experience, state }) =>
    findStop(experience.stops, state.offer?.stopId),
  );
  const nextStop = useTour(getNextStop);
  const [panelHeight, setPanelHeight] = useState(0);
  const [selectedStop, setSelectedStop] = useState<Stop | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const topInset = insets.top + headerHeight;

  return (
    <View aria-hidden={isCovered} className="flex-1 justify-end">
      {panelHeight > 0 && (
        <WalkMap
          focusedStop={offeredStop ?? nextStop}
          isCovered={isCovered}
          topInset={topInset}
          bottomInset={panelHeight}
          onSelectStop={setSelectedStop}
        />
      )}
      {!isCovered && (
        <>
          <Scrim edge="top" height={topInset + SCRIM_OVERHANG} />
          <View
            className="absolute inset-x-0"
            style={{ top: insets.top }}
            onLayout={({ nativeEvent }) =>
              setHeaderHeight(nativeEvent.layout.height || headerHeight)
            }
          >
            <PlayerHeader trailing={stopsButton} />
            {notice}
          </View>
          <View
            className="max-h-[58%] rounded-t-sheet border border-b-0 border-line bg-raised"
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height || panelHeight)}
          >
            {offeredStop ? (
              <OfferPanel stop={offeredStop} />
            ) : (
              <WalkingPanel nextStop={nextStop} onShowStory={onShowStory} />
            )}
          </View>
        </>
      )}
      {selectedStop && (
        <StopActionsSheet stop={selectedStop} onClose={() => setSelectedStop(null)} />
      )}
    </View>
  );
}
