import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelRow, PanelSection } from '../panel/panelControls';
import { deliverDuePushes, pushSchedule } from './inPagePush';

export function PushSection(): ReactElement {
  const scheduledCount = useStore(pushSchedule, (state) => state.entries.length);
  return (
    <PanelSection title="Notifications">
      <PanelRow label={`${scheduledCount} scheduled`}>
        <button disabled={scheduledCount === 0} onClick={() => deliverDuePushes(Infinity)}>
          Deliver now
        </button>
      </PanelRow>
    </PanelSection>
  );
}
