import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type CaptionedActionProps = Omit<TouchableProps, 'children'> & {
  label: string;
  isActive?: boolean;
  isCaptionHidden?: boolean;
  /** The icon or short text inside the circle. */
  children: ReactNode;
};

/** A circle with a caption below it. Several with captions share a `flex-row` equally. */
export function CaptionedAction({
  label,
  isActive = false,
  isCaptionHidden = false,
  children,
  ...props
}: CaptionedActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={isCaptionHidden ? '' : 'flex-1 items-center gap-1.5'}
      {...props}
    >
      <View
        className={`h-target w-target items-center justify-center rounded-full border ${isActive ? 'border-accent bg-accent-surface' : 'border-chip bg-chip'}`}
      >
        {children}
      </View>
      {!isCaptionHidden && (
        <Text
          variant="caption"
          tone={isActive ? 'accent' : 'secondary'}
          className="text-center"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
