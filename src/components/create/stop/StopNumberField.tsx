import { LIMITS, renumberStop, suggestStopNumber } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import type { StopScreenProps } from '../editor/DraftGate';
import { formatStopName } from '../editor/stopLabels';

/** More than a valid number has, so that `1000` is refused instead of being cut to `100`. */
const MAX_DIGIT_COUNT = 4;

function parseStopNumber(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, MAX_DIGIT_COUNT);
  return digits === '' ? null : Number(digits);
}

export function StopNumberField({ draft: { id, content }, stop }: StopScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const { editContent } = useRuntime().authoring;
  const { min, max } = LIMITS.stopNumber;

  function describeFault(): string | undefined {
    if (stop.number === null) return undefined;
    if (stop.number < min || stop.number > max) return t('stop.numberRange', { min, max });
    const otherIndex = content.stops.findIndex(
      (other) => other !== stop && other.number === stop.number,
    );
    if (otherIndex === -1) return undefined;
    const suggestion = suggestStopNumber(content.stops.map(({ number }) => number));
    return t('stop.numberTaken', { name: formatStopName(content, otherIndex), suggestion });
  }

  return (
    <TextField
      label={t('stop.number')}
      hint={t('stop.numberHint')}
      error={describeFault()}
      inputMode="numeric"
      returnKeyType="done"
      value={stop.number === null ? '' : String(stop.number)}
      onChangeText={(text) =>
        editContent(id, (current) => renumberStop(current, stop.id, parseStopNumber(text)))
      }
    />
  );
}
