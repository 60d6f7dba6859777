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
      uri = 'file:///take.m4a';
      durationMillis = 42_000;
      prepareToRecordAsync = prepareToRecordAsync;
      record = vi.fn();
      release = vi.fn();
      getStatus = () => ({ isRecording: true, durationMillis: this.durationMillis });
      stop = async () => void (this.durationMillis = 0);
    },
  },
}));

beforeEach(() => void vi.clearAllMocks());

describe('phoneRecorder', () => {
  it('reports the duration from before the recorder resets it', async () => {
    const recording = await phoneRecorder.start();
    expect(await recording.stop()).toEqual({
      uri: 'file:///take.m4a',
      extension: 'm4a',
      durationSec: 42,
    });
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

  it('returns the file when a call blocks the mode change', async () => {
    const recording = await phoneRecorder.start();
    vi.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('The session is interrupted'));
    expect((await recording.stop()).uri).toBe('file:///take.m4a');
  });
});
