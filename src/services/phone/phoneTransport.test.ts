import { UploadType, type File } from 'expo-file-system';
import { describe, expect, it, vi } from 'vitest';

import { phoneTransport } from './phoneTransport';

const uploadFile = vi.hoisted(() => vi.fn<File['upload']>());

vi.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: class {
    upload = uploadFile;
    constructor(public uri: string) {}
  },
}));

uploadFile.mockImplementation(async (_url, options) => {
  options?.onProgress?.({ bytesSent: 5, totalBytes: 10 });
  return { status: 422, body: 'refusal', headers: {} };
});

const request = {
  url: 'https://api.example.com/media',
  headers: { Authorization: 'Bearer token' },
  fieldName: 'file',
  fileUri: 'file:///documents/take.m4a',
  onProgress: vi.fn(),
  signal: new AbortController().signal,
};

describe('phoneTransport.upload', () => {
  it('sends the file as the named multipart field, with the headers and the signal', async () => {
    await phoneTransport.upload(request);
    const { url, headers, fieldName, signal, fileUri } = request;
    expect(uploadFile.mock.contexts.at(-1)).toMatchObject({ uri: fileUri });
    expect(uploadFile).toHaveBeenLastCalledWith(
      url,
      expect.objectContaining({ headers, fieldName, signal, uploadType: UploadType.MULTIPART }),
    );
  });

  it('reports progress', async () => {
    await phoneTransport.upload(request);
    expect(request.onProgress).toHaveBeenLastCalledWith({ sentBytes: 5, totalBytes: 10 });
  });

  it("resolves with a refusal's status and body", async () => {
    expect(await phoneTransport.upload(request)).toEqual({ status: 422, body: 'refusal' });
  });
});
