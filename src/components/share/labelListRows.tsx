import { getLabelNumber, type LabelChange, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/design-system';

import { LabelRow } from './LabelRow';

function getChangeKind({
  oldNumber,
  newNumber,
}: LabelChange): 'added' | 'removed' | 'renamed' | 'renumbered' {
  if (oldNumber === null) return 'added';
  if (newNumber === null) return 'removed';
  return oldNumber === newNumber ? 'renamed' : 'renumbered';
}

type LabelChangeRowProps = { change: LabelChange; stops: Stop[] };

export function LabelChangeRow({ change, stops }: LabelChangeRowProps): ReactElement {
  const { t } = useTranslation('share');
  const kind = getChangeKind(change);
  const stop = stops.find((candidate) => getLabelNumber(candidate) === change.newNumber);
  return (
    <View accessible>
      <LabelRow
        number={change.newNumber ?? change.oldNumber}
        title={stop?.title ?? t('print.changes.removedTitle')}
        description={t(`print.changes.${kind}`, { number: change.oldNumber })}
        descriptionTone={kind === 'removed' ? 'danger' : 'secondary'}
      />
    </View>
  );
}

type LabelCheckboxProps = { stop: Stop; isChecked: boolean; onPress: () => void };

export function LabelCheckbox({ stop, isChecked, onPress }: LabelCheckboxProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <LabelRow
        number={getLabelNumber(stop)}
        title={stop.title}
        trailing={
          <Icon
            name={isChecked ? 'check-square' : 'square'}
            size={22}
            tone={isChecked ? 'accent' : 'muted'}
          />
        }
      />
    </Touchable>
  );
}
