import { PRINT_ITEMS, type Experience, type PrintItem } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/design-system';

import { PrintSketch } from './PrintSketch';

type PrintItemPickerProps = {
  experience: Experience;
  value: PrintItem;
  onChange: (item: PrintItem) => void;
};

export function PrintItemPicker({
  experience,
  value,
  onChange,
}: PrintItemPickerProps): ReactElement {
  const { t } = useTranslation('share');
  return (
    <View role="radiogroup" aria-label={t('print.itemGroup')} className="flex-row gap-1.5">
      {PRINT_ITEMS.map((item) => (
        <Touchable
          key={item}
          role="radio"
          aria-checked={item === value}
          onPress={() => onChange(item)}
          className={`flex-1 items-center gap-2 rounded-field border-2 bg-raised px-0.5 py-2.5 ${item === value ? 'border-accent' : 'border-raised'}`}
        >
          <PrintSketch item={item} experience={experience} />
          <Text
            variant="caption"
            tone={item === value ? 'accent' : 'secondary'}
            className="text-center"
          >
            {t(`print.${item}.title`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
