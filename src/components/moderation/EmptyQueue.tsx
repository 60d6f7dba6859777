import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StateMessage } from '@/design-system';

import { QUEUE_ICONS, type QueueName } from './queues';

type EmptyQueueProps = { name: QueueName; query: { isFetching: boolean; refetch: () => unknown } };

export function EmptyQueue({ name, query }: EmptyQueueProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <StateMessage
      icon={QUEUE_ICONS[name]}
      title={t(`emptyTitles.${name}`)}
      description={t(`emptyBodies.${name}`)}
    >
      <Button
        label={t('refresh')}
        icon="refresh-cw"
        variant="secondary"
        isBusy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </StateMessage>
  );
}
