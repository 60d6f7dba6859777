import { useEffect, type ReactElement } from 'react';

import { Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

type FormErrorProps = { message: string; className?: string };

/** An error outside a text field. It is announced, because focus does not move to it. */
export function FormError({ message, className }: FormErrorProps): ReactElement {
  const { device } = useRuntime().services;

  useEffect(() => {
    void device.announce(message);
  }, [device, message]);

  return (
    <Text role="alert" variant="small" tone="danger" className={className}>
      {message}
    </Text>
  );
}
