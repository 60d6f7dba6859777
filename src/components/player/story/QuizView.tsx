import type { Stop } from '@cobbletale/domain';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuardedButton } from '@/components/common/GuardedButton';
import { MediaPicture } from '@/components/common/MediaPicture';
import { Page, PageBody, PageFooter } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { PlayerHeader } from '../PlayerHeader';
import { QuizQuestion } from '../reading/QuizQuestion';
import { useTour } from '../useTour';

type QuizViewProps = { stop: Stop; stopsButton: ReactNode };

/** Family mode's question at the end of a story. */
export function QuizView({ stop, stopsButton }: QuizViewProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening, services } = useRuntime();
  const coverUrl = useTour(({ experience }) => experience.coverUrl);
  const { quiz } = stop;

  useEffect(() => {
    if (quiz) void services.device.announce(quiz.question);
  }, [services, quiz]);

  return (
    <Page>
      <PlayerHeader subtitle={stop.title} trailing={stopsButton} />
      <PageBody className="gap-5" bottomClearance={0}>
        <MediaPicture
          url={stop.photoUrls[0] ?? coverUrl}
          size="full"
          className="min-h-16 flex-1 rounded-card"
        />
        {quiz && <QuizQuestion quiz={quiz} />}
      </PageBody>
      <PageFooter>
        <GuardedButton
          label={t('quiz.close')}
          icon="arrow-right"
          onPress={() => listening.send({ type: 'close_quiz' })}
        />
      </PageFooter>
    </Page>
  );
}
