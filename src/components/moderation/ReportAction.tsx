import type { Experience } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedAction, Icon } from '@/design-system';
import { useSignInGate } from '@/hooks/useSignInGate';

type ReportActionProps = { experience: Pick<Experience, 'id'> };

export function ReportAction({ experience: { id } }: ReportActionProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigateSignedIn = useSignInGate();
  return (
    <CaptionedAction
      label={t('report.action')}
      onPress={() => navigateSignedIn({ pathname: '/experience/[id]/report', params: { id } })}
    >
      <Icon name="flag" />
    </CaptionedAction>
  );
}
