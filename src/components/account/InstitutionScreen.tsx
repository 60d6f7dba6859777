import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, PageBody, PageFooter, Skeleton, SkeletonRows } from '@/design-system';

import { SignedInPage } from '../auth/SignedInPage';
import { LoadFailure } from '../common/LoadFailure';
import { useDraftStarter } from '../create/useDraftStarter';
import { InstitutionIdentity } from './InstitutionIdentity';
import { InstitutionRequestForm } from './InstitutionRequestForm';
import { useInstitutionRequest } from './useInstitutionRequest';

const BANNER_BY_STATE = {
  waiting: { icon: 'clock', tone: 'info' },
  verified: { icon: 'check-circle', tone: 'success' },
} as const;

function RequestStatus(): ReactElement {
  const { t } = useTranslation('account');
  const { request, query } = useInstitutionRequest();
  const startDraft = useDraftStarter();

  if (query.isPending) {
    return (
      <Skeleton className="px-gutter">
        <SkeletonRows count={2} />
      </Skeleton>
    );
  }
  if (!query.data) return <LoadFailure error={query.error} onRetry={query.refetch} />;
  if (!request || request.state === 'declined')
    return <InstitutionRequestForm declinedRequest={request} />;
  return (
    <>
      <PageBody className="gap-5 pt-1">
        <InstitutionIdentity institution={request} />
        <Banner
          {...BANNER_BY_STATE[request.state]}
          title={t(`institution.states.${request.state}`)}
          description={t(`institution.stateBodies.${request.state}`)}
        />
      </PageBody>
      <PageFooter>
        <Button
          label={t('institution.createGuide')}
          icon="mic"
          onPress={() => startDraft('museum_guide')}
        />
      </PageFooter>
    </>
  );
}

export function InstitutionScreen(): ReactElement {
  const { t } = useTranslation('account');
  return <SignedInPage title={t('institution.title')}>{() => <RequestStatus />}</SignedInPage>;
}
