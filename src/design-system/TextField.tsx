import { countCharacters } from '@cobbletale/domain';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { fonts, palette } from './theme';

export type TextFieldProps = Omit<TextInputProps, 'className'> & {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Text past the limit is kept and marked, never cut. */
  characterLimit?: number;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(props.value);
  const isOverLimit = characterLimit !== undefined && length > characterLimit;
  const validBorder = isFocused ? 'border-accent' : 'border-chip';

  const spokenCount =
    characterLimit !== undefined && t('spokenCharacterCount', { length, limit: characterLimit });
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="small" tone="secondary" className="shrink">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="small" tone={isOverLimit ? 'danger' : 'muted'}>
            {t('characterCount', { length, limit: characterLimit })}
          </Text>
        )}
      </View>
      <View
        className={`flex-row items-center rounded-field border bg-chip ${error || isOverLimit ? 'border-danger' : validBorder}`}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={[error ?? hint, spokenCount].filter(Boolean).join(' ')}
          keyboardAppearance="dark"
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-4 py-3 ${props.multiline ? 'min-h-32' : 'min-h-row'}`}
          style={[
            {
              fontFamily: fonts.medium,
              fontSize: 16,
              lineHeight: props.multiline ? 23 : undefined,
              color: palette.primary,
              outlineWidth: 0,
              outlineStyle: 'solid',
            },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
