import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCreationsOptions } from '@/api/creationQueries';
import { useInstitutionRequest } from '@/components/account/useInstitutionRequest';
import { Page, sizes, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { HiddenNotice } from '../creations/HiddenNotice';
import type { DraftScreenProps } from '../editor/DraftGate';
import { EditorFooter } from '../editor/EditorFooter';
import { StepHeader } from '../editor/StepHeader';
import { listAdviceRows } from './adviceRows';
import { listCheckRows } from './checkRows';
import { PreviewCard } from './PreviewCard';
import { PreviewRow, type PreviewItem } from './PreviewRow';
import { PublishButton } from './PublishButton';

export function PreviewStepScreen({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const formatters = useFormatters();
  const isVerified = useSession().user?.emailVerified === true;
  const creations = useQuery(getCreationsOptions(useRuntime().api));
  const creation = creations.data?.find(({ id }) => id === draft.id);
  const isHidden = creation?.status === 'hidden';
  const institutionState = useInstitutionRequest().request?.state;
  const listRef = useRef<FlashListRef<PreviewItem>>(null);
  const { faults, passed } = useMemo(() => listCheckRows(draft), [draft]);
  const advice = useMemo(
    () => listAdviceRows(draft, formatters, institutionState),
    [draft, formatters, institutionState],
  );

  const blockerCount = faults.length + (isVerified ? 0 : 1);
  const faultlessVerdict = t(isHidden ? 'statuses.hidden' : 'preview.allPassed');
  const verdict = blockerCount > 0 ? t('preview.toFix', { count: blockerCount }) : faultlessVerdict;
  const items: PreviewItem[] = [
    { kind: 'heading', title: t('preview.checks'), detail: verdict },
    ...faults,
  ];
  if (!isVerified) items.push({ kind: 'unverified' });
  items.push(...passed);
  if (isVerified)
    items.push({ kind: 'passed', title: t('checks.email'), value: t('checks.verified') });
  if (advice.length > 0)
    items.push({ kind: 'heading', title: t('preview.advice'), detail: t('optional') }, ...advice);

  function showBlockers(): void {
    // A moderator may have hidden the experience since the screen opened.
    void creations.refetch();
    void listRef.current?.scrollToIndex({ index: 0, animated: true });
  }

  return (
    <Page>
      <StepHeader draft={draft} currentStep="preview" />
      <FlashList
        ref={listRef}
        data={items}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <PreviewRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter }}
        ListHeaderComponent={
          <View className="gap-3">
            {creation && <HiddenNotice creation={creation} />}
            <PreviewCard draft={draft} />
          </View>
        }
      />
      <EditorFooter draft={draft}>
        {isHidden ? (
          <Text variant="small" tone="secondary" className="text-center">
            {t('publish.hiddenHint')}
          </Text>
        ) : (
          <PublishButton
            draft={draft}
            isLive={creation?.status === 'published'}
            faults={faults}
            blockerCount={blockerCount}
            onBlocked={showBlockers}
          />
        )}
      </EditorFooter>
    </Page>
  );
}
