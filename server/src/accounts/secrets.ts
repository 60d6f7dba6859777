import { hash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

/** A session token or a mailed code. Hexadecimal, which no mail client cuts off the end of a link. */
export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('hex');
}

/** A fast hash is enough: a secret has 256 random bits. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
