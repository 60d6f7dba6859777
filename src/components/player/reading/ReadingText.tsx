import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

const MIN_FONT_SIZE = 12;

/** `sizeOffset` is relative to the chosen size, which is that of `body`. */
const METRICS = {
  section: { sizeOffset: 2, lineHeightRatio: 1.3 },
  heading: { sizeOffset: 0, lineHeightRatio: 1.3 },
  body: { sizeOffset: 0, lineHeightRatio: 1.5 },
  small: { sizeOffset: -4, lineHeightRatio: 1.4 },
  smallStrong: { sizeOffset: -4, lineHeightRatio: 1.4 },
};

type ReadingTextProps = Omit<ComponentProps<typeof Text>, 'variant' | 'style'> & {
  variant?: keyof typeof METRICS;
};

/** Text that follows the transcript's size buttons. */
export function ReadingText({ variant = 'body', ...props }: ReadingTextProps): ReactElement {
  const [bodyFontSize] = useSetting('transcriptFontSize');
  const { sizeOffset, lineHeightRatio } = METRICS[variant];
  const fontSize = Math.max(MIN_FONT_SIZE, bodyFontSize + sizeOffset);
  return (
    <Text
      variant={variant}
      style={{ fontSize, lineHeight: fontSize * lineHeightRatio }}
      {...props}
    />
  );
}
