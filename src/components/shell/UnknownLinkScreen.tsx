import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Page, StateMessage } from '@/design-system';

export function UnknownLinkScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <StateMessage icon="compass" title={t('notFound.title')} description={t('notFound.body')}>
        <Button label={t('goToExplore')} onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Page>
  );
}
