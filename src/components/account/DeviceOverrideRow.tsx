import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow, ListRow, Sheet, type IconName } from '@/design-system';

type DeviceOverrideRowProps<Value> = {
  icon: IconName;
  label: string;
  options: readonly Value[];
  /** Null follows `deviceValue`. */
  value: Value | null;
  deviceValue: Value;
  formatOption: (option: Value) => string;
  onChange: (value: Value | null) => void;
};

/** A setting that follows the device until an option is chosen in its sheet. */
export function DeviceOverrideRow<Value extends string>({
  icon,
  label,
  options,
  value,
  deviceValue,
  formatOption,
  onChange,
}: DeviceOverrideRowProps<Value>): ReactElement {
  const { t } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value | null): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={formatOption(value ?? deviceValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            <ChoiceRow
              label={t('followDevice')}
              description={formatOption(deviceValue)}
              isSelected={value === null}
              onPress={() => selectOption(null)}
            />
            {options.map((option) => (
              <ChoiceRow
                key={option}
                label={formatOption(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
