import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/design-system';

import { CaseQueue } from './CaseQueue';
import { InstitutionQueue } from './InstitutionQueue';
import { ModeratorPage } from './ModeratorPage';
import { QUEUE_NAMES, type QueueName } from './queues';

type ModerationScreenProps = { queueName: QueueName };

export function ModerationScreen({ queueName }: ModerationScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <ModeratorPage title={t('title')}>
      <View className="px-gutter pb-4">
        <SegmentedControl
          segments={QUEUE_NAMES.map((value) => ({ value, label: t(`queues.${value}`) }))}
          value={queueName}
          onChange={(queue) => router.setParams({ queue })}
        />
      </View>
      {queueName === 'institutions' ? (
        <InstitutionQueue />
      ) : (
        <CaseQueue key={queueName} name={queueName} />
      )}
    </ModeratorPage>
  );
}
