import { resolve } from 'node:path';

import { z } from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export type Settings = {
  databaseUrl: string;
  /** 0 binds any free port. */
  port: number;
  /** The interface to bind. Defaults to loopback. */
  host?: string;
  /** The origin that clients reach, with no trailing slash. Defaults to the bound address. */
  publicUrl?: string;
  mediaDir: string;
  smtpUrl: string;
  mailFrom: string;
  /** The number of reverse proxies in front of the server. Defaults to 0. */
  trustProxy?: number;
  /** Defaults to `info`. */
  logLevel?: (typeof LOG_LEVELS)[number];
  iosAppId?: string;
  androidPackage?: string;
  androidCertSha256?: string[];
};

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) URL', abort: true })
  .refine(
    (url) => new URL(url).href === `${new URL(url).origin}/`,
    'must be an origin with no path',
  )
  .transform((url) => new URL(url).origin);

const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
  .pipe(z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 bytes as AB:CD:…')));

function createIntegerSchema(max: number): z.ZodType<number> {
  const error = `must be an integer from 0 to ${max}`;
  return z.coerce.number({ error }).int(error).min(0, error).max(max, error);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  PORT: createIntegerSchema(65_535),
  PUBLIC_URL: originSchema,
  MEDIA_DIR: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  HOST: z.string().optional(),
  TRUST_PROXY: createIntegerSchema(10).optional(),
  LOG_LEVEL: z.string().toLowerCase().pipe(z.enum(LOG_LEVELS)).optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.identifier')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name')
    .optional(),
  ANDROID_CERT_SHA256: fingerprintListSchema.optional(),
});

/** Parses `environment`, or throws an error that names each invalid variable but not its value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(values);
  if (error) {
    const causes = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name}: ${values[name] === undefined ? 'is not set' : message}`;
    });
    throw new Error(`Invalid settings:\n${causes.join('\n')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    mediaDir: resolve(data.MEDIA_DIR),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    iosAppId: data.IOS_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidCertSha256: data.ANDROID_CERT_SHA256,
  };
}
