import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { palette } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const SIZES = {
  large: { box: 'min-h-button px-5', text: 'heading', iconSize: 20 },
  small: { box: 'min-h-target min-w-target px-4', text: 'smallStrong', iconSize: 16 },
} as const;

const DISABLED_STYLE = { surface: 'bg-chip/60', tone: 'muted' } as const;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  /** Shows that the action is under way, and ignores further presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { surface, tone } = disabled ? DISABLED_STYLE : BUTTON_VARIANTS[variant];
  const { box, text, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${box} ${surface} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text variant={text} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
