import { findPublishFaults, type DraftStopContent } from '@cobbletale/domain';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toMeasuredDraft } from '@/authoring/draftConversion';
import type { LocalDraft } from '@/authoring/localDraft';
import { Icon, RoundButton, Touchable } from '@/design-system';

import { formatStopName } from '../editor/stopLabels';
import { ReorderHandle } from './ReorderHandle';
import { StopMenuSheet } from './StopMenuSheet';
import { MAX_ROW_FONT_SCALE, StopSummary, type StopFaultCode } from './StopSummary';
import { getRowShift, useDragReorder, type Drag } from './useDragReorder';
import { useStopActions } from './useStopActions';

const BASE_ROW_HEIGHT = 66;

const styles = StyleSheet.create({
  floatingRow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

function findFirstFaults(draft: LocalDraft): Map<string, StopFaultCode> {
  const codeByStopId = new Map<string, StopFaultCode>();
  for (const fault of findPublishFaults(toMeasuredDraft(draft))) {
    if ('stopId' in fault && !codeByStopId.has(fault.stopId))
      codeByStopId.set(fault.stopId, fault.code);
  }
  return codeByStopId;
}

type SortableStopListProps = { draft: LocalDraft; header: ReactElement; footer: ReactElement };

export function SortableStopList({ draft, header, footer }: SortableStopListProps): ReactElement {
  const { t } = useTranslation('create');
  const { openStop, reorderStop } = useStopActions(draft);
  const { stops } = draft.content;
  const faultCodes = useMemo(() => findFirstFaults(draft), [draft]);
  const [menuStopId, setMenuStopId] = useState<string | null>(null);

  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(
    BASE_ROW_HEIGHT * Math.min(MAX_ROW_FONT_SCALE, Math.max(1, fontScale)),
  );
  const listRef = useRef<FlashListRef<DraftStopContent>>(null);
  const viewportRef = useRef<View>(null);

  function dropStop({ sourceIndex, targetIndex }: Drag): void {
    const stop = stops[sourceIndex];
    if (stop) reorderStop(stop.id, targetIndex);
  }

  const { drag, floatingRowTop, handlers } = useDragReorder({
    listRef,
    viewportRef,
    rowCount: stops.length,
    rowHeight,
    onDrop: dropStop,
  });
  const floatingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: floatingRowTop.get() }],
  }));
  const draggedStop = drag && stops[drag.sourceIndex];

  function renderRow({ item: stop, index }: ListRenderItemInfo<DraftStopContent>): ReactElement {
    const translateY = drag ? getRowShift(drag, index) * rowHeight : 0;
    return (
      <View
        className="flex-row items-center pl-gutter pr-2"
        style={{
          height: rowHeight,
          opacity: stop === draggedStop ? 0 : 1,
          transform: [{ translateY }],
        }}
      >
        <Touchable className="flex-1 flex-row items-center gap-3" onPress={() => openStop(stop.id)}>
          <StopSummary
            draft={draft}
            stop={stop}
            stopIndex={index}
            faultCode={faultCodes.get(stop.id)}
          />
        </Touchable>
        <RoundButton
          icon="more-vertical"
          variant="plain"
          label={t('stops.menu', { name: formatStopName(draft.content, index) })}
          onPress={() => setMenuStopId(stop.id)}
        />
        <ReorderHandle index={index} handlers={handlers} />
      </View>
    );
  }

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1 overflow-hidden">
      <FlashList
        ref={listRef}
        data={stops}
        keyExtractor={(stop) => stop.id}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {draggedStop && (
        <Animated.View aria-hidden style={[styles.floatingRow, floatingStyle]}>
          <View
            className="mx-2 flex-row items-center gap-3 rounded-card border border-accent bg-chip px-3"
            style={{ height: rowHeight }}
          >
            <StopSummary
              draft={draft}
              stop={draggedStop}
              stopIndex={drag.targetIndex}
              faultCode={faultCodes.get(draggedStop.id)}
            />
            <Icon name="menu" tone="accent" />
          </View>
        </Animated.View>
      )}
      {menuStopId !== null && (
        <StopMenuSheet draft={draft} stopId={menuStopId} onClose={() => setMenuStopId(null)} />
      )}
    </View>
  );
}
