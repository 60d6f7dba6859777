import { endpoints, type Experience } from '@cobbletale/domain';
import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';

/** Every query that shows an experience's fields, lists and pins included, starts with `all`. */
export const experienceKeys = {
  all: ['experiences'],
  getDetail: (experienceId: string): QueryKey => ['experiences', 'detail', experienceId],
};

export function getExperienceOptions(
  api: ApiClient,
  experienceId: string,
): UseQueryOptions<Experience> {
  return {
    queryKey: experienceKeys.getDetail(experienceId),
    queryFn: ({ signal }) =>
      api.call(endpoints.getExperience, { params: { id: experienceId }, signal }),
  };
}
