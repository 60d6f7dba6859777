import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody, PageFooter, StateMessage } from '@/design-system';
import { describeErrorCode } from '@/i18n/errorMessages';

type InvalidLinkMessageProps = {
  /** The button that leads to a new link. */
  children: ReactNode;
};

export function InvalidLinkMessage({ children }: InvalidLinkMessageProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      <PageBody>
        <StateMessage
          icon="link"
          title={t('invalidLink')}
          description={describeErrorCode('invalid_code')}
        />
      </PageBody>
      <PageFooter>{children}</PageFooter>
    </>
  );
}
