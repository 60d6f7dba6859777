export type RecordingStatus = {
  /** False while paused, whether by `pause` or by the system, as during a call. */
  isCapturing: boolean;
  durationSec: number;
  /** The input level in dBFS, from -160 to 0. */
  levelDb: number;
};

/** A temporary file. Copy it into the `FileStore` at once. */
export type RecordedFile = { uri: string; extension: string; durationSec: number };

export type ActiveRecording = {
  getStatus: () => RecordingStatus;
  pause: () => void;
  resume: () => void;
  /** Finalises the file and releases the microphone. */
  stop: () => Promise<RecordedFile>;
};

export type RecorderService = {
  /** Prompts if the system still allows it, and resolves to whether the microphone may be used. */
  requestAccess: () => Promise<boolean>;
  start: () => Promise<ActiveRecording>;
};
