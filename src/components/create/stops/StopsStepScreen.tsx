import { toPublishedContent, type LatLng } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toMeasuredDraft } from '@/authoring/draftConversion';
import { GuardedButton } from '@/components/common/GuardedButton';
import { Page, RoundButton, SectionHeading, sizes, Text, useIsCompact } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import type { DraftScreenProps } from '../editor/DraftGate';
import { EditorFooter } from '../editor/EditorFooter';
import { StepHeader } from '../editor/StepHeader';
import { getDraftHref } from '../editorRoutes';
import { AddStopActions } from './AddStopActions';
import { AddStopSheet } from './AddStopSheet';
import { DraftRouteMap } from './DraftRouteMap';
import { SortableStopList } from './SortableStopList';
import { useStopActions } from './useStopActions';

/** From this many stops, the list's own Add row is below the fold, so the footer repeats it. */
const FOOTER_ADD_MIN_STOP_COUNT = 4;

function RouteOverview({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatDistance, formatDuration } = useFormatters();
  const isCompact = useIsCompact();
  const { type, stopCount, distanceM, durationMin } = toPublishedContent(toMeasuredDraft(draft));
  const duration = formatDuration(durationMin);
  const figures = distanceM > 0 ? `${formatDistance(distanceM)} · ${duration}` : duration;

  return (
    <View className="gap-4 px-gutter pb-1.5">
      {type !== 'museum_guide' && (
        <View className="overflow-hidden rounded-card border border-line bg-raised">
          <View className={`items-end ${isCompact ? 'h-[140px]' : 'h-[190px]'}`}>
            <DraftRouteMap draft={draft} />
            <RoundButton
              icon="maximize-2"
              variant="overlay"
              label={t('stops.expandMap')}
              className="m-2"
              onPress={() => router.push(getDraftHref(draft.id, 'map'))}
            />
          </View>
          <Text variant="caption" tone="secondary" className="px-3 py-1.5 text-center">
            {t('stops.mapHint')}
          </Text>
        </View>
      )}
      <SectionHeading
        title={stopCount > 0 ? t('common:stopCount', { count: stopCount }) : t('stops.none')}
        detail={durationMin > 0 ? t('stops.soFar', { figures }) : undefined}
      />
    </View>
  );
}

export function StopsStepScreen({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const { addStop } = useStopActions(draft);
  const [isAdding, setIsAdding] = useState(false);

  function requestStop(): void {
    if (draft.content.type === 'museum_guide') addStop(null);
    else setIsAdding(true);
  }

  function addAndClose(position: LatLng | null): void {
    setIsAdding(false);
    addStop(position);
  }

  return (
    <Page>
      <StepHeader draft={draft} currentStep="stops" />
      <SortableStopList
        draft={draft}
        header={<RouteOverview draft={draft} />}
        footer={<AddStopActions draft={draft} onAdd={requestStop} />}
      />
      <EditorFooter draft={draft}>
        <View className="flex-row gap-2.5">
          {draft.content.stops.length >= FOOTER_ADD_MIN_STOP_COUNT && (
            <RoundButton
              icon="plus"
              variant="outline"
              size={sizes.button}
              label={t('stops.add')}
              onPress={requestStop}
            />
          )}
          <GuardedButton
            label={t('stops.next')}
            className="flex-1"
            onPress={() => router.push(getDraftHref(draft.id, 'preview'))}
          />
        </View>
      </EditorFooter>
      {isAdding && <AddStopSheet onAdd={addAndClose} onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
