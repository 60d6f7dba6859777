import { toPublishedContent } from '@cobbletale/domain';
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
import { NoticeRow } from '../editor/NoticeRow';
import { StepHeader } from '../editor/StepHeader';
import { getDraftHref } from '../editorRoutes';
import { AddStopActions } from './AddStopActions';
import { AddStopSheet } from './AddStopSheet';
import { DraftRouteMap } from './DraftRouteMap';
import { ReplaceAudioSheet } from './ReplaceAudioSheet';
import { SortableStopList } from './SortableStopList';
import { SortByNumberRow } from './SortByNumberRow';
import { useBulkImport } from './useBulkImport';
import { useStopActions } from './useStopActions';

function RouteOverview({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatDistance, formatDuration } = useFormatters();
  const isCompact = useIsCompact();
  const { type, stopCount, distanceM, durationMin } = toPublishedContent(toMeasuredDraft(draft));
  const duration = formatDuration(durationMin);
  const figures = distanceM > 0 ? `${formatDistance(distanceM)} · ${duration}` : duration;

  return (
    <View className="px-gutter pb-1.5">
      {type !== 'museum_guide' && (
        <View className="mb-4 overflow-hidden rounded-card border border-line bg-raised">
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
      <SortByNumberRow draft={draft} />
    </View>
  );
}

export function StopsStepScreen({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const { addStop } = useStopActions(draft);
  const { copyingCount, replacements, importFiles, resolveReplacements } = useBulkImport(draft.id);
  const isImporting = copyingCount > 0;
  const [isAdding, setIsAdding] = useState(false);

  function requestStop(): void {
    if (draft.content.type === 'museum_guide') addStop(null);
    else setIsAdding(true);
  }

  return (
    <Page>
      <StepHeader draft={draft} currentStep="stops" />
      <SortableStopList
        draft={draft}
        header={<RouteOverview draft={draft} />}
        footer={
          <AddStopActions
            draft={draft}
            isImporting={isImporting}
            onAdd={requestStop}
            onImport={importFiles}
          />
        }
      />
      <EditorFooter draft={draft}>
        {isImporting && (
          <NoticeRow
            icon="copy"
            tone="secondary"
            message={t('stops.copying', { count: copyingCount })}
          />
        )}
        <View className="flex-row gap-2.5">
          {draft.content.stops.length > 0 && (
            <RoundButton
              icon="plus"
              variant="outline"
              size={sizes.button}
              label={t('stops.addOrImport')}
              disabled={isImporting}
              onPress={() => setIsAdding(true)}
            />
          )}
          <GuardedButton
            label={t('stops.next')}
            className="flex-1"
            onPress={() => router.push(getDraftHref(draft.id, 'preview'))}
          />
        </View>
      </EditorFooter>
      {isAdding && (
        <AddStopSheet
          draft={draft}
          onAdd={addStop}
          onImport={importFiles}
          onClose={() => setIsAdding(false)}
        />
      )}
      {replacements.length > 0 && (
        <ReplaceAudioSheet
          draft={draft}
          replacements={replacements}
          onChoose={resolveReplacements}
        />
      )}
    </Page>
  );
}
