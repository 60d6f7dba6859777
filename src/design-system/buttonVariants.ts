import type { Tone } from './theme';

export const BUTTON_VARIANTS = {
  primary: { surface: 'bg-accent', tone: 'accent-ink' },
  secondary: { surface: 'bg-chip', tone: 'primary' },
  outline: { surface: 'border border-accent', tone: 'accent' },
  danger: { surface: 'bg-danger', tone: 'accent-ink' },
  /** On a picture or a map. */
  overlay: { surface: 'border border-line bg-ground/90', tone: 'primary' },
  plain: { surface: '', tone: 'secondary' },
  link: { surface: '', tone: 'accent' },
} satisfies Record<string, { surface: string; tone: Tone }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
