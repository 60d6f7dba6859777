import type { ReactElement } from 'react';

import { Button, type ButtonProps, ignoreSecondTap } from '@/design-system';

type GuardedButtonProps = Omit<ButtonProps, 'onPress'> & { onPress: () => void };

/** A button that another control replaces, as Play replaces I'm here. A double tap counts once. */
export function GuardedButton({ onPress, ...props }: GuardedButtonProps): ReactElement {
  function handlePress(): void {
    ignoreSecondTap();
    onPress();
  }

  return <Button {...props} onPress={handlePress} />;
}
