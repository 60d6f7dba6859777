import type { StaleLabel } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text } from '@/design-system';

import { LabelRow } from './LabelRow';

/** Further labels are listed by number alone. */
const MAX_ROW_COUNT = 5;

type StaleLabelRowProps = { label: StaleLabel };

function StaleLabelRow({
  label: { printedNumber, title, newNumber },
}: StaleLabelRowProps): ReactElement {
  const { t } = useTranslation('share');
  const reprintKey = newNumber === printedNumber ? 'renamed' : 'renumbered';
  return (
    <View accessible>
      <LabelRow
        number={printedNumber}
        title={title}
        description={t(`staleLabels.${newNumber === null ? 'removed' : reprintKey}`, {
          number: newNumber,
        })}
        descriptionTone={newNumber === null ? 'danger' : 'secondary'}
      />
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
      footer={
        <>
          <Button label={t('staleLabels.confirm')} onPress={onConfirm} />
          <Button label={t('staleLabels.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{t('staleLabels.body')}</Text>
      <View>
        {labels.slice(0, MAX_ROW_COUNT).map((label) => (
          <StaleLabelRow key={label.stopId} label={label} />
        ))}
        {otherNumbers.length > 0 && (
          <Text variant="small" tone="secondary" className="mt-1.5">
            {t('staleLabels.others', { numbers: otherNumbers.join(', ') })}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
