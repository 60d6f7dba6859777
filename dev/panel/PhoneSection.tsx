import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { pressAlertAction, shownAlert } from '../browser/browserAlerts';
import { lastAnnouncement } from '../browser/browserDevice';
import { devSettings } from '../browser/devSettings';
import { PanelChoice, PanelRow, PanelSection } from './panelControls';

const SWITCH_STATES = [
  { value: false, label: 'Off' },
  { value: true, label: 'On' },
];

/** What a phone shows and says outside the app. */
export function PhoneSection(): ReactElement {
  const isScreenReaderEnabled = useStore(devSettings, (settings) => settings.isScreenReaderEnabled);
  const announcement = useStore(lastAnnouncement);
  const alert = useStore(shownAlert);

  return (
    <PanelSection title="Phone">
      <PanelChoice
        label="Screen reader"
        options={SWITCH_STATES}
        value={isScreenReaderEnabled}
        onChange={(isEnabled) => devSettings.setState({ isScreenReaderEnabled: isEnabled })}
      />
      <PanelRow label="Lock screen">
        {alert ? (
          <button onClick={() => pressAlertAction(alert)}>
            {alert.title} · {alert.actionLabel}
          </button>
        ) : (
          <p>No arrival</p>
        )}
      </PanelRow>
      {isScreenReaderEnabled && (
        <PanelRow label="Last spoken">
          <p>{announcement || 'Nothing yet'}</p>
        </PanelRow>
      )}
    </PanelSection>
  );
}
