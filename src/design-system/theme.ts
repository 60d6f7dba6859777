import tokens from '@cobbletale/brand/tokens.json';

export const palette = tokens.colors;
export const { fonts, sizes } = tokens;

export const REFRESH_CONTROL_COLORS = {
  tintColor: palette.accent,
  colors: [palette.accent],
  progressBackgroundColor: palette.chip,
};

/** The colours that text and icons may take. */
export type Tone =
  | 'primary'
  | 'secondary'
  | 'muted'
  | 'accent'
  | 'accent-ink'
  | 'info'
  | 'exclusive'
  | 'success'
  | 'danger';

/** Appends an alpha channel to a `#RRGGBB` colour; `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
