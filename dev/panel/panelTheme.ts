import tokens from '@cobbletale/brand/tokens.json';
import type { CSSProperties } from 'react';

/** The brand's colours as the CSS variables that `panel.css` reads. */
export const PANEL_THEME: CSSProperties = Object.fromEntries(
  Object.entries(tokens.colors).map(([name, color]) => [`--${name}`, color]),
);
