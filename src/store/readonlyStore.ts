import type { StoreApi } from 'zustand/vanilla';

/** What zustand's `useStore` needs. State changes only through the owning module's functions. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
