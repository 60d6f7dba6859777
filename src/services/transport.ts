import type { HttpMethod } from '@cobbletale/domain';

export type TransportRequest = {
  method: HttpMethod;
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
};

export type UploadProgress = { sentBytes: number; totalBytes: number };

export type UploadRequest = {
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  /** A local URI, from `FileStore.getUri` or a picker. */
  fileUri: string;
  onProgress: (progress: UploadProgress) => void;
  signal: AbortSignal;
};

export type TransportResponse = { status: number; body: string };

/** Both methods resolve on any HTTP status, and reject on a network failure or an abort. */
export type Transport = {
  send: (request: TransportRequest) => Promise<TransportResponse>;
  upload: (request: UploadRequest) => Promise<TransportResponse>;
};
