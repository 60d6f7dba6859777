import type { Write } from '@/store/queuedWriteStore';

/** An outcome of background work that the user must hear about, whichever screen is open. */
export type OfflineNotice =
  | { kind: 'disk_full'; title: string; shortfallBytes: number }
  | { kind: 'write_refused'; write: Write; code: string };

export type NoticeListener = (notice: OfflineNotice) => void;
