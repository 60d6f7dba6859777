import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getModerationCasesOptions } from '@/api/moderationQueries';
import { useRuntime } from '@/hooks/useRuntime';

import { PagedList } from '../reviews/PagedList';
import { CaseEntry } from './CaseEntry';
import { EmptyQueue } from './EmptyQueue';

const REPORT_STATE_BY_QUEUE = { open: 'open', hidden: 'actioned' } as const;

type CaseQueueProps = { name: keyof typeof REPORT_STATE_BY_QUEUE };

export function CaseQueue({ name }: CaseQueueProps): ReactElement {
  const { api } = useRuntime();
  const insets = useSafeAreaInsets();
  const query = useInfiniteQuery(getModerationCasesOptions(api, REPORT_STATE_BY_QUEUE[name]));
  return (
    <PagedList
      query={query}
      items={query.data?.pages.flatMap(({ items }) => items) ?? []}
      // The key stops a recycled row from inheriting another case's pending action.
      renderItem={(item) => <CaseEntry key={item.id} moderationCase={item} queueName={name} />}
      emptyMessage={<EmptyQueue name={name} query={query} />}
      bottomClearance={insets.bottom}
    />
  );
}
