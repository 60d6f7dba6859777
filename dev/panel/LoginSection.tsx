import { endpoints } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/design-system';
import { describeError } from '@/i18n/errorMessages';
import type { Runtime } from '@/runtime/createRuntime';

import { TEST_LOGINS, type TestLogin } from '../demo/testLogins';
import { PanelRow, PanelSection } from './panelControls';

const INBOX_URL = process.env.EXPO_PUBLIC_INBOX_URL;

type LoginSectionProps = { runtime: Runtime };

export function LoginSection({ runtime: { api, session } }: LoginSectionProps): ReactElement {
  const currentEmail = useStore(session, (state) => state.user?.email);

  async function signIn({ email, password }: TestLogin): Promise<void> {
    try {
      await session.start(await api.call(endpoints.signIn, { body: { email, password } }));
    } catch (error) {
      showToast(describeError(error), { tone: 'danger' });
    }
  }

  return (
    <PanelSection title="Test logins">
      <PanelRow label="Sign in as">
        <button aria-pressed={currentEmail === undefined} onClick={session.end}>
          guest
        </button>
        {Object.entries(TEST_LOGINS).map(([name, login]) => (
          <button
            key={name}
            aria-pressed={login.email === currentEmail}
            onClick={() => signIn(login)}
          >
            {name}
          </button>
        ))}
      </PanelRow>
      {INBOX_URL && (
        <PanelRow label="Mail">
          <a href={INBOX_URL} target="_blank" rel="noreferrer">
            Open the inbox
          </a>
        </PanelRow>
      )}
    </PanelSection>
  );
}
