import { toPublishedContent } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toMeasuredDraft } from '@/authoring/draftConversion';
import { Button, Page, RoundButton, SectionHeading, useIsCompact } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import type { DraftScreenProps } from '../editor/DraftGate';
import { EditorFooter } from '../editor/EditorFooter';
import { StepHeader } from '../editor/StepHeader';
import { getDraftHref } from '../editorRoutes';
import { AddStopActions } from './AddStopActions';
import { DraftRouteMap } from './DraftRouteMap';
import { SortableStopList } from './SortableStopList';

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
        <View
          className={`items-end overflow-hidden rounded-card border border-line ${isCompact ? 'h-[160px]' : 'h-[210px]'}`}
        >
          <DraftRouteMap draft={draft} />
          <RoundButton
            icon="maximize-2"
            variant="overlay"
            label={t('stops.expandMap')}
            className="m-2"
            onPress={() => router.push(getDraftHref(draft.id, 'map'))}
          />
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
  return (
    <Page>
      <StepHeader draft={draft} currentStep="stops" />
      <SortableStopList
        draft={draft}
        header={<RouteOverview draft={draft} />}
        footer={<AddStopActions draft={draft} />}
      />
      <EditorFooter draft={draft}>
        <Button
          label={t('stops.next')}
          onPress={() => router.push(getDraftHref(draft.id, 'preview'))}
        />
      </EditorFooter>
    </Page>
  );
}
