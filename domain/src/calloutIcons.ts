import type { CalloutKind } from './api/experiences';

/** Feather icon names, which the app and the public pages share. */
export const CALLOUT_ICONS = {
  fun_fact: 'zap',
  history: 'clock',
  anecdote: 'message-circle',
  hidden_story: 'key',
  look_for: 'eye',
} as const satisfies Record<CalloutKind, string>;
