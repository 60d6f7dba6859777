import type { Href } from 'expo-router';

/** Which labels to print. `changed` is those of the latest publication that changed any. */
export type LabelScope = 'all' | 'changed' | 'chosen';

export function getPrintKitHref(id: string, labels: Exclude<LabelScope, 'chosen'> = 'all'): Href {
  return { pathname: '/experience/[id]/print', params: { id, labels } };
}
