import type { ReportReason } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';

type HiddenNoticeProps = { reason: ReportReason };

export function HiddenNotice({ reason }: HiddenNoticeProps): ReactElement {
  const { t } = useTranslation('create');
  return (
    <Banner
      icon="eye-off"
      tone="danger"
      title={t('hidden.title')}
      description={`${t(`hidden.reasons.${reason}`)} ${t('hidden.body')}`}
    />
  );
}
