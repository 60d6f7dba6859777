import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** A random UUID. Hermes has no global `crypto`, so the bytes come from expo-crypto. */
export function createId(): string {
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
