import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCreationsOptions } from '@/api/creationQueries';
import { VerifyBanner } from '@/components/auth/VerifyBanner';
import { Page, sizes } from '@/design-system';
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
  const creation = useQuery(getCreationsOptions(useRuntime().api)).data?.find(
    ({ id }) => id === draft.id,
  );
  const { faults, passed } = useMemo(() => listCheckRows(draft), [draft]);
  const advice = useMemo(() => listAdviceRows(draft, formatters), [draft, formatters]);

  const blockerCount = faults.length + (isVerified ? 0 : 1);
  const items: PreviewItem[] = [
    {
      kind: 'heading',
      title: t('preview.checks'),
      detail:
        blockerCount > 0 ? t('preview.toFix', { count: blockerCount }) : t('preview.allPassed'),
    },
    ...faults,
    {
      kind: isVerified ? 'passed' : 'failed',
      title: t('checks.email'),
      value: t(isVerified ? 'checks.verified' : 'checks.unverified'),
    },
    ...passed,
  ];
  if (advice.length > 0)
    items.push({ kind: 'heading', title: t('preview.advice'), detail: t('optional') }, ...advice);

  return (
    <Page>
      <StepHeader draft={draft} currentStep="preview" />
      <FlashList
        data={items}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <PreviewRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter }}
        ListHeaderComponent={
          <View className="gap-3">
            {creation?.hiddenReason && <HiddenNotice reason={creation.hiddenReason} />}
            <PreviewCard draft={draft} />
          </View>
        }
      />
      {faults.length === 0 && <VerifyBanner />}
      <EditorFooter draft={draft}>
        <PublishButton
          // Verifying remounts it, which clears an `email_unverified` error.
          key={String(isVerified)}
          draft={draft}
          isLive={creation?.status === 'published'}
          faults={faults}
        />
      </EditorFooter>
    </Page>
  );
}
