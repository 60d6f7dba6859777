import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';
import { dateTimeSchema, idSchema, mediaUrlSchema } from './common';
import type { Endpoint } from './endpoint';

/** The languages of the interface and of mails. An experience may be in any language. */
export const APP_LANGUAGES = ['en', 'es', 'fr'] as const;
export const appLanguageSchema = z.enum(APP_LANGUAGES);
export type AppLanguage = z.infer<typeof appLanguageSchema>;

const roleSchema = z.enum(['listener', 'creator', 'institution', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.email.max).pipe(z.email());
/** Not trimmed: spaces are part of a password. NFC makes accents compare equal across keyboards. */
const passwordSchema = z.string().normalize('NFC').max(LIMITS.password.max);
const newPasswordSchema = passwordSchema.min(LIMITS.password.min);
const enteredPasswordSchema = passwordSchema.min(1);
const displayNameSchema = createTextSchema(LIMITS.displayName);
const mailedCodeSchema = createTextSchema({ min: 1, max: 200 });

/** The caller's own account. No other reply holds an e-mail address. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  emailVerified: z.boolean(),
  role: roleSchema,
  institutionId: idSchema.nullable(),
  language: appLanguageSchema,
  createdAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'anonymous',
    status: 201,
    summary: 'Create an account and send its verification mail',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      language: appLanguageSchema.default('en'),
    }),
    response: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    access: 'anonymous',
    status: 200,
    summary: 'Start a session',
    body: z.object({ email: emailSchema, password: enteredPasswordSchema }),
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    access: 'user',
    status: 204,
    summary: 'End the current session',
  },
  verifyEmail: {
    method: 'POST',
    path: '/auth/verify',
    access: 'anonymous',
    status: 204,
    summary: 'Verify an e-mail address with a mailed single-use code',
    body: z.object({ code: mailedCodeSchema }),
  },
  resendVerification: {
    method: 'POST',
    path: '/auth/verify/resend',
    access: 'user',
    status: 204,
    summary: 'Send the verification mail again',
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/password/forgot',
    access: 'anonymous',
    status: 204,
    summary: 'Mail a reset link; the reply is the same for unknown addresses',
    body: z.object({ email: emailSchema }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password/reset',
    access: 'anonymous',
    status: 200,
    summary: 'Set a new password with a mailed code, end all other sessions and start one',
    body: z.object({ code: mailedCodeSchema, password: newPasswordSchema }),
    response: sessionSchema,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    access: 'user',
    status: 200,
    summary: "Read the caller's account",
    response: userSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'user',
    status: 200,
    summary: 'Change the display name, avatar or mail language',
    body: z.object({
      displayName: displayNameSchema.optional(),
      avatarUrl: mediaUrlSchema.nullable().optional(),
      language: appLanguageSchema.optional(),
    }),
    response: userSchema,
  },
  changeEmail: {
    method: 'PUT',
    path: '/account/email',
    access: 'user',
    status: 200,
    summary: 'Replace an unverified e-mail address, void its mailed codes and mail a new one',
    body: z.object({ email: emailSchema, password: enteredPasswordSchema }),
    response: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    access: 'user',
    status: 204,
    summary: 'Delete the account, and delete or unpublish its experiences',
    body: z.object({
      password: enteredPasswordSchema,
      experiences: z.enum(['delete', 'unpublish']),
    }),
  },
} as const satisfies Record<string, Endpoint>;
