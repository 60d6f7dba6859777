import type { ReactElement } from 'react';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { sizes } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_TO_BUTTON_RATIO = 0.46;

type RoundButtonProps = Omit<TouchableProps, 'children' | 'style'> & {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  variant?: ButtonVariant;
  size?: number;
};

export function RoundButton({
  icon,
  label,
  variant = 'secondary',
  size = sizes.target,
  className = '',
  ...props
}: RoundButtonProps): ReactElement {
  const { surface, tone } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${surface} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      style={{ width: size, height: size }}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * ICON_TO_BUTTON_RATIO)} tone={tone} />
    </Touchable>
  );
}
