import type { IconName } from '@/design-system';

export const QUEUE_NAMES = ['open', 'hidden', 'institutions'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export const QUEUE_ICONS: Record<QueueName, IconName> = {
  open: 'flag',
  hidden: 'eye-off',
  institutions: 'inbox',
};
