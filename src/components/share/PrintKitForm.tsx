import {
  countLabelsPerSheet,
  getRegionPaperSize,
  LABEL_GRIDS,
  LABEL_SIZES,
  PAPER_SIZES,
  type Experience,
  type LabelChange,
  type LabelSize,
  type PrintItem,
  type Stop,
} from '@cobbletale/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { getLocales } from 'expo-localization';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from '@/components/forms/FormError';
import {
  Button,
  PageFooter,
  SectionHeading,
  SegmentedControl,
  sizes,
  Text,
  useIsCompact,
} from '@/design-system';
import { describeError } from '@/i18n/errorMessages';

import { LabelChangeRow, LabelCheckbox } from './labelListRows';
import { PrintItemPicker } from './PrintItemPicker';
import { LABEL_SCOPES, type LabelScope } from './printKitHref';
import { MissingTranscriptsWarning, UnpublishedChangesWarning } from './PrintWarnings';
import { useLabelSelection } from './useLabelSelection';
import { usePrintSharing } from './usePrintSharing';

type OptionRowProps = { label: string; children: ReactNode };

function OptionRow({ label, children }: OptionRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <View className="w-3/4">{children}</View>
    </View>
  );
}

type LabelTotalProps = { labelCount: number; size: LabelSize };

function LabelTotal({ labelCount, size }: LabelTotalProps): ReactElement {
  const { t } = useTranslation('share');
  const total = t('print.sheetCount', {
    labels: t('print.labelCount', { count: labelCount }),
    count: Math.ceil(labelCount / countLabelsPerSheet(size)),
  });
  return (
    <Text variant="small" tone="secondary" className="text-center">
      {labelCount > 0 ? total : t('print.nothingToPrint')}
    </Text>
  );
}

type PrintKitFormProps = { experience: Experience; initialScope: LabelScope };

export function PrintKitForm({ experience, initialScope }: PrintKitFormProps): ReactElement {
  const { t } = useTranslation('share');
  const [item, setItem] = useState<PrintItem>('labels');
  const [paper, setPaper] = useState(() => getRegionPaperSize(getLocales()[0].regionCode));
  const [size, setSize] = useState<LabelSize>('large');
  const [scope, setScope] = useState(initialScope);
  const { rows, numbers, chosenStopIds, toggleStop } = useLabelSelection(experience, scope);
  const sharing = usePrintSharing(experience);
  const isLabels = item === 'labels';
  const labelCount = (numbers ?? experience.stops).length;
  const listRef = useRef<FlashListRef<LabelChange | Stop>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const areRowsOffscreen = useIsCompact() && isListLoaded && rows.length > 0;

  // On a compact screen the list header fills the viewport, so `scope`'s rows start below it.
  useEffect(() => {
    if (areRowsOffscreen) void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5 });
  }, [areRowsOffscreen, scope]);

  function renderRow({ item: row }: { item: LabelChange | Stop }): ReactElement {
    if ('newNumber' in row) return <LabelChangeRow change={row} stops={experience.stops} />;
    return (
      <LabelCheckbox
        stop={row}
        isChecked={chosenStopIds.includes(row.id)}
        onPress={() => toggleStop(row.id)}
      />
    );
  }

  const labelOptions = (
    <>
      <OptionRow label={t('print.labelSize')}>
        <SegmentedControl
          segments={LABEL_SIZES.map((value) => ({
            value,
            label: t('print.dimensions', LABEL_GRIDS[value]),
          }))}
          value={size}
          onChange={setSize}
        />
      </OptionRow>
      <SegmentedControl
        segments={LABEL_SCOPES.map((value) => ({ value, label: t(`print.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <Text variant="small" tone="muted">
        {t(
          scope === 'changed' && rows.length === 0
            ? 'print.noChanges'
            : `print.scopeHints.${scope}`,
        )}
      </Text>
    </>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={isLabels ? rows : []}
        renderItem={renderRow}
        onLoad={() => setIsListLoaded(true)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
        ListHeaderComponent={
          <View className="gap-2.5 pb-1.5">
            <SectionHeading title={experience.title} />
            <UnpublishedChangesWarning experience={experience} />
            <PrintItemPicker experience={experience} value={item} onChange={setItem} />
            <Text variant="small" tone="secondary">
              {t(`print.${item}.description`)}
            </Text>
            {item === 'booklet' && <MissingTranscriptsWarning experience={experience} />}
            <OptionRow label={t('print.paper')}>
              <SegmentedControl
                segments={PAPER_SIZES.map((value) => ({
                  value,
                  label: t(`print.paperSizes.${value}`),
                }))}
                value={paper}
                onChange={setPaper}
              />
            </OptionRow>
            {isLabels && labelOptions}
          </View>
        }
      />
      <PageFooter>
        {sharing.error && (
          <FormError message={describeError(sharing.error)} className="text-center" />
        )}
        {isLabels && <LabelTotal labelCount={labelCount} size={size} />}
        <Button
          label={t('print.action')}
          icon="printer"
          disabled={isLabels && labelCount === 0}
          isBusy={sharing.isPending}
          onPress={() =>
            sharing.mutate(isLabels ? { item, paper, size, stops: numbers } : { item, paper })
          }
        />
      </PageFooter>
    </>
  );
}
