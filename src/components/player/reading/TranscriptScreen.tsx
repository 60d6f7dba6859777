import { findStop, getCurrentStopId } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { GuardedButton } from '@/components/common/GuardedButton';
import { BackRedirect } from '@/components/navigation/BackRedirect';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Page, PageBody, PageFooter, sizes } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { HeaderFrame } from '../HeaderFrame';
import { TourScope } from '../TourScope';
import { usePlayerExperience } from '../usePlayerExperience';
import { StopArticle } from './StopArticle';
import { TextSizeButtons } from './TextSizeButtons';
import { TranscriptControls } from './TranscriptControls';

type TranscriptScreenProps = { stopId: string };

/** Stays open when the tour ends, so that the last stop can be read to its end. */
export function TranscriptScreen({ stopId }: TranscriptScreenProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { listening } = useRuntime();
  const experience = usePlayerExperience();
  const isInPlayer = useStore(
    listening.store,
    ({ tour }) => tour !== null && getCurrentStopId(tour.state) === stopId,
  );
  const stop = experience && findStop(experience.stops, stopId);
  if (!stop) return <BackRedirect />;

  function markAsRead(): void {
    listening.send({ type: 'mark_read', stopId });
    navigateBack();
  }

  return (
    <Page>
      <HeaderFrame
        title={t('transcript')}
        subtitle={experience.title}
        closeLabel={t('common:close')}
        trailing={<TextSizeButtons />}
      />
      <PageBody key={stopId} className="gap-4" bottomClearance={sizes.gutter}>
        <StopArticle experience={experience} stop={stop} />
        {isInPlayer && (
          <GuardedButton
            label={t('reading.markRead')}
            icon="check"
            variant="secondary"
            onPress={markAsRead}
          />
        )}
      </PageBody>
      <PageFooter className="rounded-t-sheet border border-b-0 border-line bg-raised">
        <TourScope
          fallback={
            <GuardedButton
              label={t('common:done')}
              icon="check"
              className="mt-1"
              onPress={navigateBack}
            />
          }
        >
          <TranscriptControls stop={stop} onMarkRead={markAsRead} />
        </TourScope>
      </PageFooter>
    </Page>
  );
}
