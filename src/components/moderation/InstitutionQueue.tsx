import { endpoints, type Institution } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInstitutionsOptions } from '@/api/institutionQueries';
import {
  Button,
  ConfirmSheet,
  PageBody,
  showToast,
  Skeleton,
  SkeletonRows,
  Text,
} from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

import { InstitutionIdentity } from '../account/InstitutionIdentity';
import { LoadFailure } from '../common/LoadFailure';
import { EmptyQueue } from './EmptyQueue';
import { useModerationMutation } from './useModerationMutation';

const ENDPOINT_BY_ACTION = {
  verify: endpoints.verifyInstitution,
  decline: endpoints.declineInstitution,
};

type RequestEntryProps = { request: Institution };

function RequestEntry({ request }: RequestEntryProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useRuntime();
  const { formatTimeAgo } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const decision = useModerationMutation(async (actionName: keyof typeof ENDPOINT_BY_ACTION) => {
    await api.call(ENDPOINT_BY_ACTION[actionName], { params: { id: request.id } });
    showToast(t(`outcomes.${actionName}`));
  });

  return (
    <View role="article" className="gap-3 border-b border-line pb-5">
      <InstitutionIdentity institution={request} />
      <Text variant="small" tone="muted">
        {t('request.requestedBy', {
          name: request.requesterName,
          timeAgo: formatTimeAgo(request.createdAt),
        })}
      </Text>
      <View className="flex-row gap-2.5">
        <Button
          label={t('actions.decline')}
          icon="x"
          variant="secondary"
          size="small"
          className="flex-1"
          disabled={decision.isPending}
          onPress={() => decision.mutate('decline')}
        />
        <Button
          label={t('actions.verify')}
          icon="check"
          size="small"
          className="flex-1"
          disabled={decision.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('request.confirmTitle')}
          description={t('request.confirmBody', {
            requester: request.requesterName,
            institution: request.name,
          })}
          confirmLabel={t('actions.verify')}
          onConfirm={() => {
            setIsConfirming(false);
            decision.mutate('verify');
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export function InstitutionQueue(): ReactElement {
  const query = useQuery(getInstitutionsOptions(useRuntime().api, 'waiting'));

  function renderContent(): ReactNode {
    if (query.isPending) {
      return (
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      );
    }
    if (!query.data) return <LoadFailure error={query.error} onRetry={query.refetch} />;
    if (query.data.length === 0) return <EmptyQueue name="institutions" query={query} />;
    return query.data.map((request) => <RequestEntry key={request.id} request={request} />);
  }

  return (
    <PageBody>
      <View className="gap-5">{renderContent()}</View>
    </PageBody>
  );
}
