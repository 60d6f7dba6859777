import {
  findPublishFaults,
  foldText,
  parseLabelNumber,
  type DraftStopContent,
  type PublishFault,
  type TextFault,
} from '@cobbletale/domain';

import { toMeasuredDraft } from '@/authoring/draftConversion';
import type { LocalDraft } from '@/authoring/localDraft';

import { getStopNumber } from '../editor/stopLabels';

type StopFaultCode =
  Extract<PublishFault, { stopId: string }>['code'] | 'text_too_long' | 'text_invalid';

export type StopRow = {
  stop: DraftStopContent;
  stopIndex: number;
  number: number | null;
  faultCode: StopFaultCode | undefined;
};

/** Each row has its stop's first fault. Those of `textFaults` come first, because they block syncing. */
export function listStopRows(draft: LocalDraft, textFaults: readonly TextFault[]): StopRow[] {
  const faults = [
    ...textFaults.map(
      ({ stopIndex, detail }) =>
        ({
          stopIndex,
          code: detail.code === 'too_long' ? 'text_too_long' : 'text_invalid',
        }) as const,
    ),
    ...findPublishFaults(toMeasuredDraft(draft)).filter((fault) => 'stopId' in fault),
  ];
  return draft.content.stops.map((stop, stopIndex) => ({
    stop,
    stopIndex,
    number: getStopNumber(draft.content, stopIndex),
    faultCode: faults.find((fault) => fault.stopIndex === stopIndex)?.code,
  }));
}

/** The rows whose number starts with `query`, or whose title contains it. */
export function filterStopRows(rows: readonly StopRow[], query: string): StopRow[] {
  const queryNumber = parseLabelNumber(query);
  const foldedQuery = foldText(query.trim());
  return rows.filter(
    ({ stop, number }) =>
      (queryNumber !== null && String(number).startsWith(String(queryNumber))) ||
      foldText(stop.title).includes(foldedQuery),
  );
}
