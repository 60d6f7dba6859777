import { LIMITS } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { fonts, palette } from './theme';

const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.medium,
    fontSize: 16,
    color: palette.primary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

type SearchFieldProps = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isOnMap?: boolean;
};

export function SearchField({ label, isOnMap = false, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('explore');
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isOnMap ? 'border-line' : 'border-chip';

  return (
    <View
      className={`flex-row items-center rounded-full border ${isOnMap ? 'bg-ground/90' : 'bg-chip'} ${isFocused ? 'border-accent' : restingBorder}`}
    >
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" tone="secondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={LIMITS.searchQuery.max}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        className="min-h-[46px] min-w-0 flex-1 py-2 pl-12 pr-2"
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <RoundButton
          icon="x"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
