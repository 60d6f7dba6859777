import { findTextFaults } from '@cobbletale/domain';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { LocalDraft } from '@/authoring/localDraft';
import { Icon, RoundButton, SearchField, Text, Touchable } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import { formatStopName } from '../editor/stopLabels';
import { ReorderHandle } from './ReorderHandle';
import { StopMenuSheet } from './StopMenuSheet';
import { filterStopRows, listStopRows, type StopRow } from './stopRows';
import { formatSpokenSummary, MAX_ROW_FONT_SCALE, StopSummary } from './StopSummary';
import { getRowShift, useDragReorder, type Drag } from './useDragReorder';
import { useEditedStop } from './useEditedStop';
import { useStopActions } from './useStopActions';

const BASE_ROW_HEIGHT = 70;
const FILTER_MIN_STOP_COUNT = 12;

const styles = StyleSheet.create({
  floatingRow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

type SortableStopListProps = { draft: LocalDraft; header: ReactElement; footer: ReactElement };

export function SortableStopList({ draft, header, footer }: SortableStopListProps): ReactElement {
  const { t } = useTranslation('create');
  const { openStop, reorderStop } = useStopActions(draft);
  const formatters = useFormatters();
  const { type, stops } = draft.content;
  const textFaults = useMemo(() => findTextFaults(draft.content), [draft.content]);
  const allRows = useMemo(() => listStopRows(draft, textFaults), [draft, textFaults]);
  const [query, setQuery] = useState('');
  const isFiltered = query !== '';
  const rows = isFiltered ? filterStopRows(allRows, query) : allRows;
  const [menuStopId, setMenuStopId] = useState<string | null>(null);

  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(
    BASE_ROW_HEIGHT * Math.min(MAX_ROW_FONT_SCALE, Math.max(1, fontScale)),
  );
  const listRef = useRef<FlashListRef<StopRow>>(null);
  const viewportRef = useRef<View>(null);
  const editedStopId = useEditedStop(listRef, rows);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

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
  const draggedRow = drag && allRows[drag.sourceIndex];

  function renderRow({ item: row }: ListRenderItemInfo<StopRow>): ReactElement {
    const { stop, stopIndex } = row;
    const translateY = drag ? getRowShift(drag, stopIndex) * rowHeight : 0;
    return (
      <View
        className={`flex-row items-center pl-gutter pr-1.5 ${stop.id === editedStopId ? 'bg-raised' : ''}`}
        style={{
          height: rowHeight,
          opacity: row === draggedRow ? 0 : 1,
          transform: [{ translateY }],
        }}
      >
        <Touchable
          aria-label={formatSpokenSummary({ draft, row }, formatters)}
          className="flex-1 flex-row items-center gap-3"
          onPress={() => openStop(stop.id)}
        >
          <StopSummary draft={draft} row={row} />
        </Touchable>
        <RoundButton
          icon="more-vertical"
          variant="plain"
          label={t('stops.menu', { name: formatStopName(draft.content, stopIndex) })}
          onPress={() => setMenuStopId(stop.id)}
        />
        {!isFiltered && <ReorderHandle index={stopIndex} handlers={handlers} />}
      </View>
    );
  }

  return (
    <>
      {(isFiltered || stops.length >= FILTER_MIN_STOP_COUNT) && (
        <View className="px-gutter pb-3">
          <SearchField label={t('stops.filter')} value={query} onChangeText={changeQuery} />
        </View>
      )}
      {isFiltered && rows.length === 0 && (
        <Text role="status" tone="secondary" className="px-gutter py-4">
          {t('stops.noMatch')}
        </Text>
      )}
      <View ref={viewportRef} collapsable={false} className="flex-1 overflow-hidden">
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={({ stop }) => stop.id}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={isFiltered ? null : header}
          ListFooterComponent={isFiltered ? null : footer}
        />
        {draggedRow && (
          <Animated.View aria-hidden style={[styles.floatingRow, floatingStyle]}>
            <View
              className="mx-2 flex-row items-center gap-3 rounded-card border border-accent bg-chip px-3"
              style={{ height: rowHeight }}
            >
              <StopSummary
                draft={draft}
                row={
                  type === 'museum_guide'
                    ? draggedRow
                    : { ...draggedRow, number: drag.targetIndex + 1 }
                }
              />
              <Icon name="menu" tone="accent" />
            </View>
          </Animated.View>
        )}
      </View>
      {menuStopId !== null && (
        <StopMenuSheet draft={draft} stopId={menuStopId} onClose={() => setMenuStopId(null)} />
      )}
    </>
  );
}
