import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';

import { PLAYBACK_AUDIO_MODE } from '../audioMode';
import type { ActiveRecording, RecorderService, RecordingStatus } from '../recorder';

const SILENCE_DB = -160;

/** Only this preset is AAC on both platforms. In mono at 64 kbit/s, 20 minutes take 9.6 MB. */
const SPEECH_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  directory: 'document',
  // This extension selects ADTS, which plays wherever it is cut. An M4A file needs an index that a
  // killed iOS app never writes. Android keeps M4A, because its player cannot seek in ADTS.
  ios: { ...RecordingPresets.HIGH_QUALITY.ios, extension: '.aac' },
};

/** expo-audio writes in a directory of its own, directly below the document directory. */
function getRecordingPath({ uri }: AudioRecorder): string {
  if (!uri) throw new Error('The prepared recorder has no file URI');
  return uri.split('/').slice(-2).join('/');
}

function readStatus(recorder: AudioRecorder): RecordingStatus {
  const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
  return { isCapturing: isRecording, durationSec: durationMillis / 1000, levelDb: metering };
}

/** Bluetooth stays at call quality until the playback mode is restored. */
async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  // iOS refuses the change during a call, which must not discard the recorded file.
  await setAudioModeAsync(PLAYBACK_AUDIO_MODE).catch(() => undefined);
}

async function startRecording(): Promise<ActiveRecording> {
  // The native constructor reads the platform's options from the top level.
  const platformOptions =
    process.env.EXPO_OS === 'ios' ? SPEECH_OPTIONS.ios : SPEECH_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...SPEECH_OPTIONS, ...platformOptions });
  try {
    await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording: true });
    // Without the options, iOS overwrites the previous file.
    await recorder.prepareToRecordAsync(SPEECH_OPTIONS);
    recorder.record();
    return {
      path: getRecordingPath(recorder),
      getStatus: () => readStatus(recorder),
      pause: () => recorder.pause(),
      resume: () => recorder.record(),
      stop: () => recorder.stop().finally(() => releaseRecorder(recorder)),
    };
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
}

export const phoneRecorder: RecorderService = {
  requestAccess: async () => (await requestRecordingPermissionsAsync()).granted,
  start: startRecording,
};
