import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstitutionRequest } from '@/components/account/useInstitutionRequest';
import { SwitchRow } from '@/design-system';

type OfficialSwitchProps = { isOn: boolean; onChange: (isOn: boolean) => void };

export function OfficialSwitch(props: OfficialSwitchProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const name = useInstitutionRequest().request?.name;
  return (
    <SwitchRow
      icon="award"
      label={t('common:official')}
      description={name ? t('details.officialNamed', { name }) : t('details.officialHint')}
      {...props}
    />
  );
}
