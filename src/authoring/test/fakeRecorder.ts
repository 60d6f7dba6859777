import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

import type { FileStore } from '@/services/files';

/** Writes a file that holds `take` as each recording starts. */
export function createFakeRecorder(files: FileStore) {
  const status = { isCapturing: false, durationSec: 0, levelDb: -20 };
  return {
    status,
    requestAccess: vi.fn(async () => true),
    async start() {
      const path = `recordings/${randomUUID()}.aac`;
      await files.writeText(path, 'take');
      Object.assign(status, { isCapturing: true, durationSec: 42 });
      return {
        path,
        getStatus: () => status,
        pause: () => void (status.isCapturing = false),
        resume: () => void (status.isCapturing = true),
        stop: async () => void Object.assign(status, { isCapturing: false, durationSec: 0 }),
      };
    },
  };
}
