import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';

type PillProps = Omit<ButtonProps, 'variant' | 'size'> & { isSelected: boolean; isOnMap?: boolean };

/** One choice among several. Put a group of them in a view with `role="radiogroup"`. */
export function Pill({ isSelected, isOnMap = false, ...props }: PillProps): ReactElement {
  const unselectedVariant = isOnMap ? 'overlay' : 'secondary';
  return (
    <Button
      role="radio"
      aria-checked={isSelected}
      size="small"
      variant={isSelected ? 'primary' : unselectedVariant}
      {...props}
    />
  );
}
