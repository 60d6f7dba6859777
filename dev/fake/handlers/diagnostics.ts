import { getLabelNumber, sortByLabelNumber, type diagnosticEndpoints } from '@cobbletale/domain';

import type { FakeHandlers } from '../fakeContext';
import { findById } from '../fakeState';
import { getOwnRecord } from './drafts';

export const diagnosticHandlers: FakeHandlers<typeof diagnosticEndpoints> = {
  sendDiagnostics({ state, body }) {
    for (const event of body.events) {
      // No endpoint reads crashes, so the fake does not store them.
      if (event.kind === 'crash') continue;
      const record = findById(state.experiences, event.experienceId);
      if (!record?.published) continue;
      const counter = event.kind === 'stop_heard' ? event.stopId : event.kind;
      record.listeningCounts[counter] = (record.listeningCounts[counter] ?? 0) + 1;
    }
  },

  getListeningCounts({ state, caller, params }) {
    const { listeningCounts, published } = getOwnRecord(state, caller, params.id);
    return {
      startedCount: listeningCounts.started ?? 0,
      finishedCount: listeningCounts.finished ?? 0,
      stops: sortByLabelNumber(published?.content.stops ?? []).map((stop) => ({
        stopId: stop.id,
        labelNumber: getLabelNumber(stop),
        title: stop.title,
        heardCount: listeningCounts[stop.id] ?? 0,
        // The fake serves no public pages.
        openedCount: 0,
      })),
    };
  },

  getHealth: () => ({ status: 'ok' }),
};
