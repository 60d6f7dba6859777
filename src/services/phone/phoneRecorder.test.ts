import { setAudioModeAsync } from 'expo-audio';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { PLAYBACK_AUDIO_MODE } from '../audioMode';
import { phoneRecorder } from './phoneRecorder';

const prepareToRecordAsync = vi.hoisted(() => vi.fn());

vi.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: vi.fn(async () => undefined),
  AudioModule: {
    AudioRecorder: class {
      uri = 'file:///container/Documents/ExpoAudio/take.aac';
      prepareToRecordAsync = prepareToRecordAsync;
      record = vi.fn();
      release = vi.fn();
      stop = vi.fn(async () => undefined);
    },
  },
}));

beforeEach(() => void vi.clearAllMocks());

describe('phoneRecorder', () => {
  it('gives the path of its file in the document directory from the start', async () => {
    expect((await phoneRecorder.start()).path).toBe('ExpoAudio/take.aac');
  });

  it('records in a format and a directory that outlast a kill', async () => {
    await phoneRecorder.start();
    expect(prepareToRecordAsync.mock.lastCall).toMatchObject([
      { directory: 'document', ios: { extension: '.aac' } },
    ]);
  });

  it('allows recording only until it stops', async () => {
    await (await phoneRecorder.start()).stop();
    expect(vi.mocked(setAudioModeAsync).mock.calls).toEqual([
      [{ ...PLAYBACK_AUDIO_MODE, allowsRecording: true }],
      [PLAYBACK_AUDIO_MODE],
    ]);
  });

  it('restores the playback mode when it cannot start', async () => {
    prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is busy'));
    await expect(phoneRecorder.start()).rejects.toThrow('busy');
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_AUDIO_MODE);
  });

  it('stops when a call blocks the mode change', async () => {
    const recording = await phoneRecorder.start();
    vi.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('The session is interrupted'));
    await expect(recording.stop()).resolves.toBeUndefined();
  });
});
