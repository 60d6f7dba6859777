import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from './FormField';

export function EmailField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
