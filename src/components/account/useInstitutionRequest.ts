import type { Institution } from '@cobbletale/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getOwnInstitutionsOptions } from '@/api/institutionQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

type InstitutionRequest = { request: Institution | undefined; query: UseQueryResult };

/** The user's newest institution request, refetched whenever the screen regains focus. */
export function useInstitutionRequest(): InstitutionRequest {
  const { api, account } = useRuntime();
  const { status, user } = useSession();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...getOwnInstitutionsOptions(api),
    enabled: isFocused && status === 'signed_in',
  });
  const request = query.data?.[0];
  const isUserOutdated = request?.state === 'verified' && user?.institutionId === null;

  // The editor's Official switch reads `institutionId`.
  useEffect(() => {
    if (isUserOutdated) void account.profile.refreshUser();
  }, [isUserOutdated, account]);

  return { request, query };
}
