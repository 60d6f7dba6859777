import { findLinkedStop, parseLabelNumber } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getExperienceOptions } from '@/api/experienceQueries';
import { ExperienceScreen } from '@/components/experience/ExperienceScreen';
import { showToast } from '@/design-system';
import { useExperience } from '@/hooks/useExperience';
import { useRuntime } from '@/hooks/useRuntime';
import { useTourLauncher } from '@/hooks/useTourLauncher';

type StopLinkScreenProps = { experienceId: string; stopKey: string };

/** Shows Detail while the experience loads, then plays the linked stop with Detail beneath it. */
export function StopLinkScreen({ experienceId, stopKey }: StopLinkScreenProps): ReactElement {
  const { t } = useTranslation('share');
  const { experience } = useExperience(experienceId);
  const { isFetching } = useQuery({
    ...getExperienceOptions(useRuntime().api, experienceId),
    refetchOnMount: 'always',
  });
  const launchTour = useTourLauncher();
  const isLinkHandled = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!experience || isLinkHandled.current) return;
      const stop = findLinkedStop(experience.stops, stopKey);
      // The cached version may be older than the label.
      if (!stop && isFetching) return;

      isLinkHandled.current = true;
      router.replace({ pathname: '/experience/[id]', params: { id: experience.id } });
      if (stop) {
        launchTour(experience, { stopId: stop.id });
      } else {
        const number = parseLabelNumber(stopKey);
        showToast(number === null ? t('link.removedStop') : t('link.noStop', { number }), {
          tone: 'danger',
        });
      }
    }, [experience, isFetching, launchTour, stopKey, t]),
  );

  return <ExperienceScreen experienceId={experienceId} />;
}
