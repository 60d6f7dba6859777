import type { Href } from 'expo-router';

/** A link can set the `next` parameter, so only a path inside the app is accepted. */
export function parseDestination(next: unknown): Href | null {
  return typeof next === 'string' && /^\/(?:[a-z]|$)/.test(next) ? (next as Href) : null;
}
