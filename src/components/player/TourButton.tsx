import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Button, type ButtonProps } from '@/design-system';

const DOUBLE_TAP_GUARD_MS = 500;

const useIsGuarded = create(() => false);

type TourButtonProps = Omit<ButtonProps, 'onPress'> & { onPress: () => void };

/** Start, I'm here and Play replace each other in one spot, so a press briefly locks them all. */
export function TourButton({ onPress, ...props }: TourButtonProps): ReactElement {
  const isGuarded = useIsGuarded();

  function handlePress(): void {
    useIsGuarded.setState(true);
    setTimeout(() => useIsGuarded.setState(false), DOUBLE_TAP_GUARD_MS);
    onPress();
  }

  return <Button {...props} isLocked={isGuarded} onPress={handlePress} />;
}
