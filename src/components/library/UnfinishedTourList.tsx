import type { ReactElement } from 'react';

import { useUnfinishedTours } from '@/hooks/useUnfinishedTours';

import { ContinueRow } from './ContinueRow';
import { LibraryList } from './LibraryList';

export function UnfinishedTourList(): ReactElement {
  const tours = useUnfinishedTours();
  return (
    <LibraryList
      tab="progress"
      items={tours}
      getKey={({ summary }) => summary.id}
      renderRow={(tour) => <ContinueRow tour={tour} size="regular" className="py-2" />}
    />
  );
}
