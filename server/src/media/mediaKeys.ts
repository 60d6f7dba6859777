import { randomBytes } from 'node:crypto';

export const MEDIA_ROUTE = '/media';

const KEY_IN_URL = /^https?:\/\/[^/]+\/media\/([\da-f]{32}\.\w+)$/;

/** 128 random bits: a key cannot be guessed and says nothing about its uploader. */
export function createMediaKey(extension: string): string {
  return `${randomBytes(16).toString('hex')}.${extension}`;
}

export function toMediaUrl(publicUrl: string, key: string): string {
  return `${publicUrl}${MEDIA_ROUTE}/${key}`;
}

/** Ignores the origin, so that drafts held on phones survive a change of `PUBLIC_URL`. */
export function parseMediaKey(url: string): string | null {
  return KEY_IN_URL.exec(url)?.[1] ?? null;
}
