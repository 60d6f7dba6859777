import { endpoints, type Institution } from '@cobbletale/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getWaitingInstitutionsOptions } from '@/api/institutionQueries';
import { Button, ConfirmSheet, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { PagedList } from '../reviews/PagedList';
import { EmptyQueue } from './EmptyQueue';
import { RequestSummary } from './RequestSummary';
import { useModerationMutation } from './useModerationMutation';

type RequestEntryProps = { request: Institution };

function RequestEntry({ request }: RequestEntryProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const verification = useModerationMutation(async (id: string) => {
    await api.call(endpoints.verifyInstitution, { params: { id } });
    showToast(t('outcomes.verify'));
  });

  return (
    <View role="article" className="gap-3 py-1">
      <RequestSummary request={request} />
      <View className="flex-row gap-2.5">
        <Button
          label={t('actions.decline')}
          icon="x"
          variant="secondary"
          size="small"
          className="flex-1"
          disabled={verification.isPending}
          onPress={() =>
            router.push({ pathname: '/institution/[id]/decline', params: { id: request.id } })
          }
        />
        <Button
          label={t('actions.verify')}
          icon="check"
          size="small"
          className="flex-1"
          isBusy={verification.isPending}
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
            verification.mutate(request.id);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export function InstitutionQueue(): ReactElement {
  const insets = useSafeAreaInsets();
  const query = useInfiniteQuery(getWaitingInstitutionsOptions(useRuntime().api));
  return (
    <PagedList
      query={query}
      items={query.data?.pages.flatMap(({ items }) => items) ?? []}
      // The key stops a recycled row from inheriting another request's pending action.
      renderItem={(request) => <RequestEntry key={request.id} request={request} />}
      emptyMessage={<EmptyQueue name="institutions" query={query} />}
      bottomClearance={insets.bottom}
    />
  );
}
