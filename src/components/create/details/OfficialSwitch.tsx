import { canMarkOfficial } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstitutionRequest } from '@/components/account/useInstitutionRequest';
import { SwitchRow } from '@/design-system';
import { useSession } from '@/hooks/useSession';

type OfficialSwitchProps = { isOn: boolean; onChange: (isOn: boolean) => void };

/** Refetches the institution even while it renders nothing, so that it appears after a verification. */
export function OfficialSwitch(props: OfficialSwitchProps): ReactElement | null {
  const { t } = useTranslation(['create', 'common']);
  const name = useInstitutionRequest().request?.name;
  const { user } = useSession();
  if (!canMarkOfficial(user) && !props.isOn) return null;
  return (
    <SwitchRow
      icon="award"
      label={t('common:official')}
      description={name ? t('details.officialNamed', { name }) : t('details.officialHint')}
      {...props}
    />
  );
}
