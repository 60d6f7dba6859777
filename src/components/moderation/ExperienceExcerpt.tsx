import type { ReactElement } from 'react';

import { useExperience } from '@/hooks/useExperience';

import { ExperienceByline } from '../reviews/ExperienceByline';

type ExperienceExcerptProps = { experienceId: string };

/** Names the experience that a form is about, once it has loaded. */
export function ExperienceExcerpt({ experienceId }: ExperienceExcerptProps): ReactElement | null {
  const { experience } = useExperience(experienceId);
  if (!experience) return null;
  return (
    <ExperienceByline
      title={experience.title}
      byline={experience.creatorName}
      coverUrl={experience.coverUrl}
    />
  );
}
