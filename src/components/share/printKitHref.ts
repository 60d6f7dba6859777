import type { Href } from 'expo-router';

/** Which labels to print. `changed` is those of the latest publication that changed any. */
export const LABEL_SCOPES = ['all', 'changed', 'chosen'] as const;
export type LabelScope = (typeof LABEL_SCOPES)[number];

export function getPrintKitHref(id: string, labels: LabelScope = 'all'): Href {
  return { pathname: '/experience/[id]/print', params: { id, labels } };
}
