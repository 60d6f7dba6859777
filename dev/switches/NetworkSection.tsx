import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { devSettings } from '../browser/devSettings';
import { PanelChoice, PanelSection } from '../panel/panelControls';

const CONNECTION_OPTIONS = [
  { value: false, label: 'Online' },
  { value: true, label: 'Offline' },
];

/** The last value exceeds the app's request timeout. */
const LATENCY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 400, label: '0.4 s' },
  { value: 3000, label: '3 s' },
  { value: 20_000, label: '20 s' },
];

const REFUSAL_OPTIONS = [
  { value: null, label: 'None' },
  { value: 401, label: '401' },
  { value: 403, label: '403' },
  { value: 422, label: '422' },
] as const;

export function NetworkSection(): ReactElement {
  const switches = useStore(devSettings);
  return (
    <PanelSection title="Network">
      <PanelChoice
        label="Connection"
        options={CONNECTION_OPTIONS}
        value={switches.isOffline}
        onChange={(isOffline) => devSettings.setState({ isOffline })}
      />
      <PanelChoice
        label="Latency"
        options={LATENCY_OPTIONS}
        value={switches.latencyMs}
        onChange={(latencyMs) => devSettings.setState({ latencyMs })}
      />
      <PanelChoice
        label="Refusal"
        options={REFUSAL_OPTIONS}
        value={switches.refusalStatus}
        onChange={(refusalStatus) => devSettings.setState({ refusalStatus })}
      />
    </PanelSection>
  );
}
