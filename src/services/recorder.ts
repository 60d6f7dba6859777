export type RecordingStatus = {
  /** False while paused, whether by `pause` or by the system, as during a call. */
  isCapturing: boolean;
  durationSec: number;
  /** The input level in dBFS, from -160 to 0. */
  levelDb: number;
};

export type ActiveRecording = {
  /** The `FileStore` path that is being written, which keeps the sound so far if the app is killed. */
  path: string;
  getStatus: () => RecordingStatus;
  pause: () => void;
  resume: () => void;
  /** Finalises the file and releases the microphone. */
  stop: () => Promise<void>;
};

export type RecorderService = {
  /** Prompts if the system still allows it, and resolves to whether the microphone may be used. */
  requestAccess: () => Promise<boolean>;
  start: () => Promise<ActiveRecording>;
};
