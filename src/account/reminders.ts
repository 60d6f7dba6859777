import type { Experience, Progress } from '@cobbletale/domain';
import { t } from 'i18next';

import type { PushContent, PushService, PushSubject } from '@/services/push';
import type { RecordsById } from '@/store/accountCollection';
import type { Download } from '@/store/downloadStore';
import type { ReadonlyStore } from '@/store/readonlyStore';
import type { SettingsStore } from '@/store/settingsStore';

const DELAY_SEC_BY_TOPIC = { download_update: 0, unfinished_walk: 24 * 60 * 60 };

type WatchedDownload = Pick<Download, 'experienceId' | 'state' | 'targetVersion'> & {
  summary: Pick<Experience, 'title'>;
};

export type ReminderDependencies = {
  push: PushService;
  settings: SettingsStore;
  progress: ReadonlyStore<RecordsById<Progress>>;
  downloads: ReadonlyStore<RecordsById<WatchedDownload>>;
  /** The experience of the running tour. */
  getTourExperience: () => Pick<Experience, 'id' | 'title' | 'type'> | undefined;
  onError: (error: unknown) => void;
};

/** Schedules and cancels "a download has an update" and "finish your walk" as the stores change. */
export function startReminders({
  push,
  settings,
  progress,
  downloads,
  getTourExperience,
  onError,
}: ReminderDependencies): void {
  // Calls are chained, so that a cancellation never overtakes the call that it cancels.
  let lastCall = push.register().catch(onError);

  function setSchedule(subject: PushSubject, content: PushContent | null): void {
    lastCall = lastCall.then(() => push.schedule(subject, content)).catch(onError);
  }

  function scheduleReminder(subject: PushSubject, title: string): void {
    setSchedule(subject, {
      title: t(`notifications:${subject.topic}.title`),
      body: t(`notifications:${subject.topic}.body`, { title }),
      delaySec: DELAY_SEC_BY_TOPIC[subject.topic],
    });
  }

  function cancelWalkReminder({ experienceId, finishedAt }: Progress): void {
    if (finishedAt === null) setSchedule({ topic: 'unfinished_walk', experienceId }, null);
  }

  progress.subscribe((records, previousRecords) => {
    // A record also ends by being finished on another device, or hidden at sign-out.
    Object.values(previousRecords)
      .filter(({ experienceId }) => records[experienceId]?.finishedAt !== null)
      .forEach(cancelWalkReminder);

    const experience = getTourExperience();
    // Few visitors hear a whole museum, and they cannot resume it from home.
    if (!experience || experience.type === 'museum_guide') return;
    const record = records[experience.id];
    const hasAdvanced =
      record?.finishedAt === null &&
      record.lastStopId !== previousRecords[experience.id]?.lastStopId;
    if (hasAdvanced && settings.getState().notifyOnUnfinishedWalk) {
      scheduleReminder({ topic: 'unfinished_walk', experienceId: experience.id }, experience.title);
    }
  });

  settings.subscribe(({ notifyOnUnfinishedWalk }, previous) => {
    if (previous.notifyOnUnfinishedWalk && !notifyOnUnfinishedWalk) {
      Object.values(progress.getState()).forEach(cancelWalkReminder);
    }
  });

  downloads.subscribe((records, previousRecords) => {
    if (!settings.getState().notifyOnDownloadUpdate) return;
    for (const { experienceId, state, targetVersion, summary } of Object.values(records)) {
      const isNewVersion = targetVersion !== previousRecords[experienceId]?.targetVersion;
      if (state === 'outdated' && isNewVersion) {
        scheduleReminder({ topic: 'download_update', experienceId }, summary.title);
      }
    }
  });
}
