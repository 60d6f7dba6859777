import type { StaleLabel } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text } from '@/design-system';

/** Further labels are listed by number alone. */
const MAX_ROW_COUNT = 5;

type StaleLabelRowProps = { label: StaleLabel };

function StaleLabelRow({
  label: { printedNumber, title, newNumber },
}: StaleLabelRowProps): ReactElement {
  const { t } = useTranslation('share');
  return (
    <View accessible className="flex-row items-center gap-3.5">
      <View className="min-h-target min-w-target items-center justify-center rounded-thumbnail bg-chip px-1.5">
        <Text variant="heading" tone="accent">
          {printedNumber}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone={newNumber === null ? 'danger' : 'secondary'}>
          {newNumber === null
            ? t('staleLabels.removed')
            : t('staleLabels.renumbered', { number: newNumber })}
        </Text>
      </View>
    </View>
  );
}

type StaleLabelsSheetProps = { labels: StaleLabel[]; onConfirm: () => void; onClose: () => void };

export function StaleLabelsSheet({
  labels,
  onConfirm,
  onClose,
}: StaleLabelsSheetProps): ReactElement {
  const { t } = useTranslation('share');
  const otherNumbers = labels.slice(MAX_ROW_COUNT).map((label) => label.printedNumber);
  return (
    <Sheet
      title={t('staleLabels.title', { count: labels.length })}
      onClose={onClose}
      className="gap-2.5"
    >
      <Text tone="secondary">{t('staleLabels.body')}</Text>
      <View className="my-2 gap-3">
        {labels.slice(0, MAX_ROW_COUNT).map((label) => (
          <StaleLabelRow key={label.stopId} label={label} />
        ))}
        {otherNumbers.length > 0 && (
          <Text variant="small" tone="secondary">
            {t('staleLabels.others', { numbers: otherNumbers.join(', ') })}
          </Text>
        )}
      </View>
      <Button label={t('staleLabels.confirm')} onPress={onConfirm} />
      <Button label={t('staleLabels.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
