import { REPORT_REASONS, type ReportReason } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/design-system';

type ReasonPickerProps = {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
};

export function ReasonPicker({ value, onChange }: ReasonPickerProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <View role="radiogroup">
      {REPORT_REASONS.map((reason) => (
        <ChoiceRow
          key={reason}
          label={t(`reasons.${reason}`)}
          description={t(`reasonHints.${reason}`)}
          isSelected={reason === value}
          onPress={() => onChange(reason)}
        />
      ))}
    </View>
  );
}
