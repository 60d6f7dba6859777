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
};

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
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }

  return {
    getStatus: () => readStatus(recorder),
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    async stop() {
      try {
        // `stop` resets the duration.
        const { durationSec } = readStatus(recorder);
        await recorder.stop();
        if (!recorder.uri) throw new Error('The recorder stopped without a file URI');
        return { uri: recorder.uri, extension: 'm4a', durationSec };
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

export const phoneRecorder: RecorderService = {
  requestAccess: async () => (await requestRecordingPermissionsAsync()).granted,
  start: startRecording,
};
