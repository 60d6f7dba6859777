import type { User } from '@cobbletale/domain';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Page, PageBody, PageFooter, StateMessage, TitleBar } from '@/design-system';
import { useSession } from '@/hooks/useSession';

import { navigateBack } from '../navigation/navigateBack';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';

type SignedInPageProps = { title: string; children: (user: User) => ReactNode };

/** A page that needs an account. Its content survives a 401, and resets for another user. */
export function SignedInPage({ title, children }: SignedInPageProps): ReactElement {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  return (
    <Page>
      <TitleBar title={title} onBack={navigateBack} />
      <ExpiredSessionBanner className="mb-3" />
      {user ? (
        <Fragment key={user.id}>{children(user)}</Fragment>
      ) : (
        <>
          <PageBody>
            <StateMessage
              icon="user"
              title={t('required.title')}
              description={t('required.body')}
            />
          </PageBody>
          <PageFooter>
            <Button label={t('signIn.action')} onPress={() => router.push('/sign-in')} />
          </PageFooter>
        </>
      )}
    </Page>
  );
}
