import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import { Button, StateMessage } from '@/design-system';
import { describeError } from '@/i18n/errorMessages';

type LoadFailureProps = { error: unknown; onRetry: () => void };

/** The offline or error state of a read that has nothing cached to show. */
export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <StateMessage
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      title={t(isOffline ? 'offline' : 'loadFailed')}
      description={describeError(error)}
    >
      <Button label={t('retry')} icon="refresh-cw" variant="secondary" onPress={() => onRetry()} />
    </StateMessage>
  );
}
