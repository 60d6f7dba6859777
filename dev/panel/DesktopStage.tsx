import { fontAssets } from '@cobbletale/brand/fonts';
import { useFonts } from 'expo-font';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { PANEL_THEME } from './panelTheme';

export const PANEL_SLOT_ID = 'dev-panel-slot';
const URL_SYNC_INTERVAL_MS = 300;

/** On a wide window, the app runs in a phone-sized iframe, so its window has a phone's size. */
export function DesktopStage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);
  useFonts(fontAssets);

  useEffect(() => {
    const timer = setInterval(() => {
      const frameUrl = frameRef.current?.contentDocument?.URL;
      if (frameUrl?.startsWith(location.origin) && frameUrl !== location.href)
        history.replaceState(null, '', frameUrl);
    }, URL_SYNC_INTERVAL_MS);
    return (): void => clearInterval(timer);
  }, []);

  return (
    <div className="dev-stage" style={PANEL_THEME}>
      <iframe ref={frameRef} title="Cobbletale" src={initialUrl} />
      <div id={PANEL_SLOT_ID} />
    </div>
  );
}
