import { getExperiencePath, type Experience } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns the function that offers an experience's public link in the share sheet. */
export function useShareExperience(): (experience: Pick<Experience, 'id' | 'title'>) => void {
  const { t } = useTranslation('share');
  const { apiUrl, services } = useRuntime();
  return ({ id, title }) => {
    services.sharing
      .shareLink({ title, message: t('message', { title }), url: apiUrl + getExperiencePath(id) })
      .catch(() => showToast(t('failed'), { tone: 'danger' }));
  };
}
