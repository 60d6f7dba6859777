import {
  getRegionPaperSize,
  LABELS_PER_SHEET,
  PAPER_SIZES,
  PRINT_ITEMS,
  type Experience,
  type PrintItem,
} from '@cobbletale/domain';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from '@/components/forms/FormError';
import {
  Button,
  Icon,
  PageBody,
  PageFooter,
  SegmentedControl,
  Text,
  Touchable,
} from '@/design-system';
import { describeError } from '@/i18n/errorMessages';

import { PrintSketch } from './PrintSketch';
import { usePrintSharing } from './usePrintSharing';

type PrintOptionProps = {
  item: PrintItem;
  experience: Experience;
  isSelected: boolean;
  onPress: () => void;
};

function PrintOption({ item, experience, isSelected, onPress }: PrintOptionProps): ReactElement {
  const { t } = useTranslation('share');
  const sheetCount = Math.ceil(experience.stops.length / LABELS_PER_SHEET);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-4 rounded-card border-2 bg-raised p-3.5 ${isSelected ? 'border-accent' : 'border-raised'}`}
    >
      <PrintSketch item={item} experience={experience} />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <Text variant="heading" className="flex-1">
            {t(`print.${item}.title`)}
          </Text>
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            size={22}
            tone={isSelected ? 'accent' : 'muted'}
          />
        </View>
        <Text variant="small" tone="secondary">
          {t(`print.${item}.description`, { count: sheetCount })}
        </Text>
      </View>
    </Touchable>
  );
}

type PrintKitFormProps = { experience: Experience };

export function PrintKitForm({ experience }: PrintKitFormProps): ReactElement {
  const { t } = useTranslation('share');
  const [selectedItem, setSelectedItem] = useState<PrintItem>('labels');
  const [paper, setPaper] = useState(() => getRegionPaperSize(getLocales()[0].regionCode));
  const sharing = usePrintSharing(experience);
  return (
    <>
      <PageBody className="gap-4" bottomClearance={8}>
        <View className="gap-1">
          <Text role="heading" variant="section" tone="accent">
            {experience.title}
          </Text>
          <Text tone="secondary">{t('print.introduction')}</Text>
        </View>
        <View role="radiogroup" aria-label={t('print.itemGroup')} className="gap-2.5">
          {PRINT_ITEMS.map((item) => (
            <PrintOption
              key={item}
              item={item}
              experience={experience}
              isSelected={item === selectedItem}
              onPress={() => setSelectedItem(item)}
            />
          ))}
        </View>
      </PageBody>
      <PageFooter>
        {sharing.error && (
          <FormError message={describeError(sharing.error)} className="text-center" />
        )}
        <View className="flex-row items-center gap-4">
          <Text variant="label" className="flex-1">
            {t('print.paper')}
          </Text>
          <View className="w-3/5">
            <SegmentedControl
              segments={PAPER_SIZES.map((value) => ({
                value,
                label: t(`print.paperSizes.${value}`),
              }))}
              value={paper}
              onChange={setPaper}
            />
          </View>
        </View>
        <Button
          label={t('print.action')}
          icon="printer"
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate({ item: selectedItem, paper })}
        />
      </PageFooter>
    </>
  );
}
