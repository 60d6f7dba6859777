import { LIMITS } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/design-system';

import { FormField, type FormFieldProps } from './FormField';

type PasswordFieldProps<Input extends FieldValues, Output> = FormFieldProps<Input, Output> & {
  /** Shows the length rule, and lets a password manager suggest one. */
  isNew?: boolean;
};

export function PasswordField<Input extends FieldValues, Output>({
  isNew = false,
  ...props
}: PasswordFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation('auth');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType={props.onSubmitEditing ? 'go' : 'done'}
      hint={isNew ? t('fields.passwordHint', { minLength: LIMITS.password.min }) : undefined}
      trailing={
        <RoundButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          variant="plain"
          className="mr-1"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
