import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { PageFooter, useIsCompact } from '@/design-system';

import type { DraftScreenProps } from './DraftGate';
import { RefusalNotice } from './RefusalNotice';
import { SyncNotice } from './SyncNotice';
import { UploadNotice } from './UploadNotice';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

type EditorFooterProps = DraftScreenProps & {
  /** `steps` adds earlier refusals and the offline upload queue to the notices of `stop`; `recording` shows none. */
  context?: 'steps' | 'stop' | 'recording';
  className?: string;
  children: ReactNode;
};

/** The draft's notices above the screen's main action. It gives its room to the form while the keyboard is open. */
export function EditorFooter({
  draft,
  context = 'steps',
  className = 'border-t border-line',
  children,
}: EditorFooterProps): ReactElement {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const isCompact = useIsCompact();
  return (
    <PageFooter className={isKeyboardVisible ? 'hidden' : className}>
      {context !== 'recording' && (
        <>
          <SyncNotice draft={draft} />
          <RefusalNotice
            draft={draft}
            isShownInitially={context === 'steps'}
            isCollapsed={isCompact && context === 'steps'}
          />
          <UploadNotice draft={draft} isShownOffline={context === 'steps'} />
        </>
      )}
      {children}
    </PageFooter>
  );
}
