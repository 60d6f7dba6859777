import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@/runtime/createRuntime';

import { PanelRow, PanelSection } from '../../panel/panelControls';
import { eraseBrowserFake, fakeInbox } from './browserFake';

const VISIBLE_MAIL_COUNT = 3;
const LABEL_BY_PURPOSE = { verify: 'Verify', reset: 'New password for' };

type FakeSectionProps = { runtime: Runtime };

export function FakeSection({ runtime }: FakeSectionProps): ReactElement {
  const mails = useStore(fakeInbox, (state) => state.mails);
  const newestMails = mails.slice(-VISIBLE_MAIL_COUNT).reverse();

  async function resetData(): Promise<void> {
    await runtime.session.end();
    await eraseBrowserFake();
    location.assign('/');
  }

  return (
    <PanelSection title="In-memory API">
      <PanelRow label="Mail links">
        {newestMails.length === 0 && <button disabled>No mail</button>}
        {newestMails.map(({ purpose, email, code }) => (
          <button
            key={code}
            onClick={() => router.push({ pathname: `/${purpose}`, params: { code } })}
          >
            {LABEL_BY_PURPOSE[purpose]} {email}
          </button>
        ))}
      </PanelRow>
      <PanelRow label="Data">
        <button onClick={resetData}>Reset to the demo</button>
      </PanelRow>
    </PanelSection>
  );
}
