export type TestLogin = { email: string; password: string; displayName: string };

const PASSWORD = 'lamplight-walks';

/** The accounts that the seed creates and the dev panel offers. All people are invented. */
export const TEST_LOGINS = {
  listener: { email: 'listener@cobbletale.test', password: PASSWORD, displayName: 'Lena Ortiz' },
  unverified: { email: 'unverified@cobbletale.test', password: PASSWORD, displayName: 'Uma Novak' },
  creator: { email: 'creator@cobbletale.test', password: PASSWORD, displayName: 'Cora Whitlock' },
  institution: {
    email: 'institution@cobbletale.test',
    password: PASSWORD,
    displayName: 'Ines Tanaka',
  },
  moderator: {
    email: 'moderator@cobbletale.test',
    password: PASSWORD,
    displayName: 'Milo Adeyemi',
  },
} as const satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;
