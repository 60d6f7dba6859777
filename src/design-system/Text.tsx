import { type ReactElement, type Ref } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { fonts, palette, type Tone } from './theme';

const VARIANTS = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64, letterSpacing: -1 },
  page: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

const LARGE_FONT_SIZE = 24;

export type TextVariant = keyof typeof VARIANTS;

type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; ref?: Ref<NativeText> };

/** Font and colour come from `variant` and `tone`; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  tone = 'primary',
  style,
  ...props
}: TextProps): ReactElement {
  const variantStyle = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      {...props}
      style={[variantStyle, { color: palette[tone] }, style]}
    />
  );
}
