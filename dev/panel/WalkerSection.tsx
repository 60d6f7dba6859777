import { findStop, toLatLng } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@/runtime/createRuntime';

import { devSettings, type DevSettings } from '../browser/devSettings';
import { moveWalkerTo, walkerState } from '../walker/walkerSource';
import { PanelChoice, PanelRow, PanelSection } from './panelControls';

const SOURCES = [
  { value: 'walker', label: 'Simulated walker' },
  { value: 'browser', label: 'This browser' },
] as const;
const PACES = [1, 5, 15, 40].map((value) => ({ value, label: `${value}×` }));
const GPS_QUALITIES = [
  { value: 'good', label: 'Good' },
  { value: 'poor', label: 'Poor' },
  { value: 'none', label: 'No signal' },
] as const;
const PERMISSIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'services_off', label: 'Off' },
] as const;

type WalkerSectionProps = { runtime: Runtime };

export function WalkerSection({
  runtime: { listening, position },
}: WalkerSectionProps): ReactElement {
  const settings = useStore(devSettings);
  const isPaused = useStore(walkerState, (state) => state.isPaused);
  const stops =
    useStore(listening.store, ({ tour }) => tour?.experience.stops)?.filter(toLatLng) ?? [];
  const isPlaying = useStore(
    listening.store,
    ({ tour }) => tour?.state.playback.kind === 'playing',
  );

  function updateSettings(changes: Partial<DevSettings>): void {
    devSettings.setState(changes);
    void position.refresh();
  }

  function jumpToStop(stopId: string): void {
    const stop = findStop(stops, stopId);
    const destination = stop && toLatLng(stop);
    if (destination) moveWalkerTo(destination);
  }

  return (
    <PanelSection title="Walker">
      <PanelChoice
        label="Position"
        options={SOURCES}
        value={settings.locationSource}
        onChange={(locationSource) => updateSettings({ locationSource })}
      />
      <PanelRow label="Story">
        <button
          disabled={!isPlaying}
          onClick={() => listening.send({ type: 'seek', positionSec: Infinity })}
        >
          Skip to its end
        </button>
      </PanelRow>
      {settings.locationSource === 'walker' && (
        <>
          <PanelChoice
            label="Pace"
            options={PACES}
            value={settings.paceFactor}
            onChange={(paceFactor) => updateSettings({ paceFactor })}
          />
          <PanelRow label="Move">
            <button
              aria-pressed={isPaused}
              onClick={() => walkerState.setState({ isPaused: !isPaused })}
            >
              Pause walker
            </button>
            <select
              aria-label="Jump to a stop"
              disabled={stops.length === 0}
              value=""
              onChange={(event) => jumpToStop(event.target.value)}
            >
              <option value="">Jump to a stop</option>
              {stops.map(({ id, order, title }) => (
                <option key={id} value={id}>
                  {order + 1}. {title}
                </option>
              ))}
            </select>
          </PanelRow>
          <PanelChoice
            label="GPS"
            options={GPS_QUALITIES}
            value={settings.gpsQuality}
            onChange={(gpsQuality) => updateSettings({ gpsQuality })}
          />
          <PanelChoice
            label="Permission"
            options={PERMISSIONS}
            value={settings.locationAccess}
            onChange={(locationAccess) => updateSettings({ locationAccess })}
          />
        </>
      )}
    </PanelSection>
  );
}
