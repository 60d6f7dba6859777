import type { Experience } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { ApiError } from '@/api/apiError';
import { getExperienceOptions } from '@/api/experienceQueries';
import { selectExperience } from '@/offline/experienceSources';

import { useLocalExperience } from './useLocalExperience';
import { useRuntime } from './useRuntime';

/** While loading, `experience` is undefined and `error` is null. They are never both set. */
type ExperienceResult = {
  experience: Experience | undefined;
  error: Error | null;
  refetch: () => void;
};

/** The phone's copy or the cached one at once, refreshed from the server in the background. */
export function useExperience(experienceId: string): ExperienceResult {
  const { local, isPinned, isReading } = useLocalExperience(experienceId);
  const {
    data: remote,
    error,
    refetch,
  } = useQuery(getExperienceOptions(useRuntime().api, experienceId));
  const isWithdrawn = error instanceof ApiError && error.status === 404;

  const experience = useMemo(() => {
    const isUnavailable = isPinned ? isReading : isWithdrawn;
    return isUnavailable ? undefined : selectExperience({ local, isPinned, remote });
  }, [isPinned, isReading, isWithdrawn, local, remote]);

  return {
    experience,
    error: experience || isReading ? null : error,
    refetch: () => void refetch(),
  };
}
