export type FileDownloadRequest = {
  url: string;
  path: string;
  onProgress: (writtenBytes: number) => void;
  signal: AbortSignal;
};

/** Durable files. A `path` is relative to the app's document directory; parents are created. */
export type FileStore = {
  /** The URI that a player, an image or an upload reads. It can change between launches. */
  getUri: (path: string) => string;
  /** The size in bytes, or null when the file does not exist. */
  getSize: (path: string) => number | null;
  /** The names of the files directly in `directoryPath`. */
  listFileNames: (directoryPath: string) => string[];
  getFreeBytes: () => Promise<number>;
  readText: (path: string) => Promise<string | null>;
  /** Atomic: a kill leaves either the old text or the new. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Copies a picked or recorded file into the store. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  /**
   * Writes a temporary file, to be checked and then moved. Rejects on a network failure, a non-2xx
   * status or an abort, and may leave a partial file.
   */
  download: (request: FileDownloadRequest) => Promise<void>;
  /** Replaces any file at `toPath`. */
  move: (fromPath: string, toPath: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  remove: (path: string) => Promise<void>;
};
