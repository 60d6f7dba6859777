import { isModerator } from '@cobbletale/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/design-system';

import { SignedInPage } from '../auth/SignedInPage';

type ModeratorPageProps = { title: string; children: ReactNode };

/** A page that mounts its content only for a moderator. */
export function ModeratorPage({ title, children }: ModeratorPageProps): ReactElement {
  const { t } = useTranslation('moderation');
  const refusal = (
    <StateMessage icon="shield" title={t('staffOnly')} description={t('staffOnlyBody')} />
  );
  return (
    <SignedInPage title={title}>{(user) => (isModerator(user) ? children : refusal)}</SignedInPage>
  );
}
