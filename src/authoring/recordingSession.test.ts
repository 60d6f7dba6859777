import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { findMedia, type LocalDraft } from './localDraft';
import { launchWithDraft, relaunchPhone, STOP_ID, waitForSync } from './test/testPhone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function launchWithTarget() {
  const { phone, id } = await launchWithDraft();
  return { phone, id, target: { draftId: id, stopId: STOP_ID } };
}

async function launchAndRecord() {
  const { phone, id, target } = await launchWithTarget();
  await phone.recording.start(target);
  return { phone, id };
}

function findTake(draft: LocalDraft) {
  return findMedia(draft, draft.takes[STOP_ID]);
}

describe('a recording session', () => {
  it('gives the take the length from before the recorder resets it', async () => {
    const { phone, id } = await launchAndRecord();
    await phone.recording.finish();
    expect(findTake(phone.getDraft(id))?.audioSec).toBe(42);
  });

  it.each([
    [7.6, 8],
    [4.6, 4],
  ])('measures a take of %d s as %d s', async (durationSec, expectedSec) => {
    const { phone, id } = await launchAndRecord();
    phone.recorder.status.durationSec = durationSec;
    await phone.recording.finish();
    expect(findTake(phone.getDraft(id))?.audioSec).toBe(expectedSec);
  });

  it.each([
    ['limit_reached', { durationSec: 1199.05 }, 1199],
    ['interrupted', { isCapturing: false }, 42],
  ])('stops itself and keeps the take: %s', async (code, change, expectedSec) => {
    const { phone, id } = await launchAndRecord();
    Object.assign(phone.recorder.status, change);
    await vi.advanceTimersByTimeAsync(500);
    expect(findTake(phone.getDraft(id))?.audioSec).toBe(expectedSec);
    expect(phone.recording.getState()).toMatchObject({ phase: 'idle', notice: { code } });
  });

  it('leaves a take of unknown length when the app is killed', async () => {
    const { phone, id } = await launchAndRecord();
    const relaunched = await relaunchPhone(phone);
    expect(findTake(relaunched.getDraft(id))).toMatchObject({ audioSec: null });
    expect(relaunched.listMediaFiles()).toEqual(['take']);
  });

  it('leaves no file once the account is erased', async () => {
    const { phone } = await launchAndRecord();
    await phone.recording.finish();
    await phone.session.eraseAccount();
    await waitForSync();
    expect(phone.listMediaFiles()).toEqual([]);
  });

  it('does not start when the microphone is refused', async () => {
    const { phone, target } = await launchWithTarget();
    phone.recorder.requestAccess.mockResolvedValue(false);
    await phone.recording.start(target);
    expect(phone.recording.getState()).toMatchObject({
      phase: 'idle',
      notice: { code: 'microphone_denied' },
    });
  });

  it('does not start on a full disk', async () => {
    const { phone, target } = await launchWithTarget();
    phone.files.disk.capacityBytes = 1_000_000;
    await phone.recording.start(target);
    expect(phone.recording.getState()).toMatchObject({
      phase: 'idle',
      notice: { code: 'storage_full' },
    });
  });

  it('stays paused when the system restarts the recorder', async () => {
    const { recording, recorder } = (await launchAndRecord()).phone;
    recording.pause();
    recorder.status.isCapturing = true;
    await vi.advanceTimersByTimeAsync(500);
    expect([recording.getState().phase, recorder.status.isCapturing]).toEqual(['paused', false]);
  });

  it('releases the microphone and the file when it is closed while starting', async () => {
    const { phone, target } = await launchWithTarget();
    await Promise.all([phone.recording.start(target), phone.recording.close()]);
    expect(phone.recorder.status.isCapturing).toBe(false);
    expect(phone.listMediaFiles()).toEqual([]);
  });
});
