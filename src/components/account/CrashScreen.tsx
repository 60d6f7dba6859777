import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Page, PageBody, PageFooter, StateMessage } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { diagnostics } = useRuntime().account;

  useEffect(() => {
    void diagnostics.recordCrash(error);
  }, [diagnostics, error]);

  function returnToExplore(): void {
    router.replace('/');
    void retry();
  }

  return (
    <Page>
      <PageBody>
        <StateMessage
          icon="alert-triangle"
          title={t('crash.title')}
          description={t('crash.body')}
        />
      </PageBody>
      <PageFooter>
        <Button label={t('common:goToExplore')} onPress={returnToExplore} />
      </PageFooter>
    </Page>
  );
}
