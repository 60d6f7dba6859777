import tokens from '@cobbletale/brand/tokens.json' with { type: 'json' };

import type { TextStyle } from './typesetter';

/** The app's colours on white paper. The accent is never text, which keeps greyscale prints legible. */
export const PRINT_COLORS = {
  ink: tokens.colors.ground,
  softInk: tokens.colors.track,
  rule: tokens.colors.muted,
  accent: tokens.colors.accent,
};

export function getHeadingStyle(size: number): TextStyle {
  return { size, leading: 1.18, weight: 'bold', color: PRINT_COLORS.ink };
}

export function getBodyStyle(size: number): TextStyle {
  return { size, leading: 1.45, weight: 'regular', color: PRINT_COLORS.ink };
}

export function getNoteStyle(size: number): TextStyle {
  return { size, leading: 1.3, weight: 'regular', color: PRINT_COLORS.softInk };
}
