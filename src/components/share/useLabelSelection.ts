import {
  getLabelNumber,
  sortByLabelNumber,
  type Experience,
  type LabelChange,
  type Stop,
} from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getCreationsOptions } from '@/api/creationQueries';
import { useRuntime } from '@/hooks/useRuntime';

import type { LabelScope } from './printKitHref';

type LabelSelection = {
  /** What `scope` lists: nothing, the changes, or the stops to choose from. */
  rows: (LabelChange | Stop)[];
  /** The label numbers to print. Undefined selects every stop. */
  numbers: number[] | undefined;
  chosenStopIds: string[];
  toggleStop: (stopId: string) => void;
};

export function useLabelSelection({ id, stops }: Experience, scope: LabelScope): LabelSelection {
  const [chosenStopIds, setChosenStopIds] = useState<string[]>([]);
  const { data: creations } = useQuery(getCreationsOptions(useRuntime().api));
  const changes = creations?.find((creation) => creation.id === id)?.labelChanges ?? [];

  const selectionByScope = {
    all: { rows: [], numbers: undefined },
    changed: { rows: changes, numbers: changes.flatMap(({ newNumber }) => newNumber ?? []) },
    chosen: {
      rows: sortByLabelNumber(stops),
      numbers: stops.filter((stop) => chosenStopIds.includes(stop.id)).map(getLabelNumber),
    },
  };

  function toggleStop(stopId: string): void {
    setChosenStopIds((ids) =>
      ids.includes(stopId) ? ids.filter((otherId) => otherId !== stopId) : [...ids, stopId],
    );
  }

  return { ...selectionByScope[scope], chosenStopIds, toggleStop };
}
