import tokens from '@cobbletale/brand/tokens.json';

export const { mapColors } = tokens;

export const LINE_WIDTH = 4;
/** From the centre of one dot of a dotted line to the next. */
export const DOT_SPACING = 9;

export const CIRCLE_STYLE = {
  fillColor: `${tokens.colors.accent}2E`,
  strokeColor: tokens.colors.accent,
  strokeWidth: 1,
};
