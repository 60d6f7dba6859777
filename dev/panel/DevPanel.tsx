import { lazy, Suspense, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { Runtime } from '@/runtime/createRuntime';

import { isFakeSelected, loadFake } from '../browser/browserBackend';
import { devSettings } from '../browser/devSettings';
import { PushSection } from '../push/PushSection';
import { NetworkSection } from '../switches/NetworkSection';
import { PANEL_SLOT_ID } from './DesktopStage';
import { LoginSection } from './LoginSection';
import { PANEL_THEME } from './panelTheme';
import { PhoneSection } from './PhoneSection';
import { WalkerSection } from './WalkerSection';

const FakeSection = lazy(async () => ({ default: (await loadFake()).FakeSection }));

type DevPanelProps = { runtime: Runtime };

/** Beside the phone frame on a wide window; behind an edge handle at phone width. */
export function DevPanel({ runtime }: DevPanelProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const desktopSlot = window.parent.document.getElementById(PANEL_SLOT_ID);
  const panel = (
    <aside className="dev-panel" aria-label="Dev panel">
      <h1>Dev panel</h1>
      <WalkerSection runtime={runtime} />
      <LoginSection runtime={runtime} />
      <NetworkSection />
      <PushSection />
      <Suspense>{isFakeSelected && <FakeSection runtime={runtime} />}</Suspense>
      <PhoneSection />
    </aside>
  );

  if (desktopSlot) return createPortal(panel, desktopSlot);
  if (!devSettings.getState().isPanelHandleVisible) return null;
  return (
    <div className="dev-drawer" style={PANEL_THEME}>
      <button
        className="dev-handle"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      {isOpen && panel}
    </div>
  );
}
