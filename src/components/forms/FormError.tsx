import { type ReactElement } from 'react';

import { Text, useAnnouncement } from '@/design-system';

type FormErrorProps = { message: string; className?: string };

/** An error outside a text field. It is announced, because focus does not move to it. */
export function FormError({ message, className }: FormErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" tone="danger" className={className}>
      {message}
    </Text>
  );
}
