import { createEmptyProgress, type ExperienceType, type Progress } from '@cobbletale/domain';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { initialiseI18n } from '@/i18n/setup';
import type { PushService } from '@/services/push';
import { createProgressStore } from '@/store/progressStore';

import { createAccountHarness, EXPERIENCE_ID } from '../../test/account/accountHarness';
import { startReminders } from './reminders';

const TITLE = 'Harbour Lights';
const WALK_REMINDER = {
  title: 'Finish your walk',
  body: '“Harbour Lights” is waiting where you left off.',
  delaySec: 86_400,
};

async function createReminderHarness(runningTourType: ExperienceType | null = 'route') {
  const { storage, session, settings } = await createAccountHarness();
  const progress = createProgressStore(storage, session);
  const downloads = createStore(() => ({}));
  const schedule = vi.fn<PushService['schedule']>();
  await progress.load();
  startReminders({
    push: { register: async () => undefined, onMessage: vi.fn(), schedule },
    settings,
    progress,
    downloads,
    getTourExperience: () =>
      runningTourType ? { id: EXPERIENCE_ID, title: TITLE, type: runningTourType } : undefined,
    onError: vi.fn(),
  });
  return {
    session,
    settings,
    saveProgress: (changes: Partial<Progress> = {}) =>
      progress.set(EXPERIENCE_ID, { ...createEmptyProgress(EXPERIENCE_ID), ...changes }),
    setDownload: (state: string, targetVersion: number) =>
      downloads.setState({
        [EXPERIENCE_ID]: {
          experienceId: EXPERIENCE_ID,
          state,
          targetVersion,
          summary: { title: TITLE },
        },
      }),
    /** The content of each `schedule` call; null is a cancellation. */
    async listScheduled() {
      await flushPromises();
      return schedule.mock.calls.map(([, content]) => content);
    },
  };
}

beforeAll(initialiseI18n);

describe('the unfinished walk reminder', () => {
  it('is scheduled once, however often the playback position is saved', async () => {
    const { saveProgress, listScheduled } = await createReminderHarness();
    await saveProgress({ positionSec: 5 });
    await saveProgress({ positionSec: 10 });
    expect(await listScheduled()).toEqual([WALK_REMINDER]);
  });

  it('is cancelled by finishing', async () => {
    const { saveProgress, listScheduled } = await createReminderHarness();
    await saveProgress();
    await saveProgress({ finishedAt: '2026-05-01T10:00:00.000Z' });
    expect(await listScheduled()).toEqual([WALK_REMINDER, null]);
  });

  it('is cancelled by signing out', async () => {
    const { session, saveProgress, listScheduled } = await createReminderHarness();
    await saveProgress();
    await session.end();
    expect(await listScheduled()).toEqual([WALK_REMINDER, null]);
  });

  it('is cancelled by its switch, and stays off', async () => {
    const { settings, saveProgress, listScheduled } = await createReminderHarness();
    await saveProgress();
    await settings.update({ notifyOnUnfinishedWalk: false });
    await saveProgress({ lastStopId: 'second-stop' });
    expect(await listScheduled()).toEqual([WALK_REMINDER, null]);
  });

  it.each([
    { source: 'a museum guide', tourType: 'museum_guide' },
    { source: 'another device', tourType: null },
  ] as const)('is not scheduled for progress from $source', async ({ tourType }) => {
    const { saveProgress, listScheduled } = await createReminderHarness(tourType);
    await saveProgress();
    expect(await listScheduled()).toEqual([]);
  });
});

describe('the download update notification', () => {
  it('is sent once per version, even when the update is cancelled', async () => {
    const { setDownload, listScheduled } = await createReminderHarness();
    setDownload('ready', 1);
    setDownload('outdated', 2);
    setDownload('downloading', 2);
    setDownload('outdated', 2);
    expect(await listScheduled()).toEqual([
      {
        title: 'A download has an update',
        body: 'There’s a new version of “Harbour Lights”.',
        delaySec: 0,
      },
    ]);
  });

  it('is not sent while switched off', async () => {
    const { settings, setDownload, listScheduled } = await createReminderHarness();
    await settings.update({ notifyOnDownloadUpdate: false });
    setDownload('ready', 1);
    setDownload('outdated', 2);
    expect(await listScheduled()).toEqual([]);
  });
});
