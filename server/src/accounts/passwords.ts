import { hash, verify } from '@node-rs/argon2';

/** The library's default algorithm is Argon2id. The costs are OWASP's recommendation for it. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

/** Without a `passwordHash` it does the same work, so timing does not reveal an unknown account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
