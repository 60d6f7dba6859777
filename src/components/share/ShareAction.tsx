import type { Experience } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedAction, Icon } from '@/design-system';

import { useShareExperience } from './useShareExperience';

type ShareActionProps = { experience: Pick<Experience, 'id' | 'title'> };

export function ShareAction({ experience }: ShareActionProps): ReactElement {
  const { t } = useTranslation('share');
  const shareExperience = useShareExperience();
  return (
    <CaptionedAction label={t('action')} onPress={() => shareExperience(experience)}>
      <Icon name="share" />
    </CaptionedAction>
  );
}
