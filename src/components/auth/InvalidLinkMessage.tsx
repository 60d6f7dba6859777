import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody, PageFooter, StateMessage } from '@/design-system';

type InvalidLinkMessageProps = {
  description: string;
  /** The button that leads to a new link. */
  children: ReactNode;
};

export function InvalidLinkMessage({
  description,
  children,
}: InvalidLinkMessageProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      <PageBody>
        <StateMessage icon="link" title={t('invalidLink.title')} description={description} />
      </PageBody>
      <PageFooter>{children}</PageFooter>
    </>
  );
}
