import { findLinkedStop, findStop, parseLabelNumber } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getExperienceOptions } from '@/api/experienceQueries';
import { ExperienceScreen } from '@/components/experience/ExperienceScreen';
import { showToast } from '@/design-system';
import { useExperience } from '@/hooks/useExperience';
import { useHasTimedOut } from '@/hooks/useHasTimedOut';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSetting';
import { useTourLauncher } from '@/hooks/useTourLauncher';

const VERSION_CHECK_TIMEOUT_MS = 1000;

type StopLinkScreenProps = { experienceId: string; stopKey: string };

/** Shows Detail while the experience loads, then plays the linked stop with Detail beneath it. */
export function StopLinkScreen({ experienceId, stopKey }: StopLinkScreenProps): ReactElement {
  const { t } = useTranslation('share');
  const { experience } = useExperience(experienceId);
  const { data: published, isFetching } = useQuery({
    ...getExperienceOptions(useRuntime().api, experienceId),
    refetchOnMount: 'always',
  });
  const hasTimedOut = useHasTimedOut(isFetching, VERSION_CHECK_TIMEOUT_MS);
  const launchTour = useTourLauncher();
  const [prefersReading] = useSetting('prefersReading');
  const isLinkHandled = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!experience || isLinkHandled.current) return;
      // The phone's version may be older than the label. Numbers can change, but stop ids last.
      const newest = published && published.version > experience.version ? published : experience;
      const stop = findStop(experience.stops, findLinkedStop(newest.stops, stopKey)?.id);
      if (isFetching && (!stop || !hasTimedOut)) return;

      isLinkHandled.current = true;
      router.replace({ pathname: '/experience/[id]', params: { id: experience.id } });
      if (stop) {
        const isReading = prefersReading && experience.type === 'museum_guide';
        launchTour(experience, { stopId: stop.id, isReading });
      } else {
        const number = parseLabelNumber(stopKey);
        showToast(number === null ? t('link.removedStop') : t('link.noStop', { number }), {
          tone: 'danger',
        });
      }
    }, [experience, published, isFetching, hasTimedOut, launchTour, prefersReading, stopKey, t]),
  );

  return <ExperienceScreen experienceId={experienceId} />;
}
