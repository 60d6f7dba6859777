import { afterEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import type { AudioListener, AudioService, AudioTrack } from '@/services/audio';
import type { TransportRequest } from '@/services/transport';

import { createMemoryFiles } from '../../test/memoryFiles';
import { applyNetworkSwitches, type NetworkSwitches } from './networkSwitches';

const url = 'https://example.com/story.mp3';
const transfer = { url, headers: {}, signal: new AbortController().signal, onProgress: () => {} };

function createSwitchedServices(initialState: Partial<NetworkSwitches>) {
  const switches = createStore<NetworkSwitches>(() => ({
    latencyMs: 0,
    isOffline: false,
    refusalStatus: null,
    ...initialState,
  }));
  const send = vi.fn(async () => ({ status: 200, body: '' }));
  const load = vi.fn<AudioService['load']>();
  const { transport, files, audio } = applyNetworkSwitches(switches, {
    transport: { send, upload: send },
    files: createMemoryFiles({
      fetchBody: ({ signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason)),
        ),
    }),
    audio: { load } as Partial<AudioService> as AudioService,
  });

  return {
    switches,
    send,
    fetchStatus: async (request: Partial<TransportRequest> = {}) =>
      (await transport.send({ ...transfer, method: 'GET', ...request })).status,
    uploadFile: () => transport.upload({ ...transfer, fieldName: 'file', fileUri: 'file:///a' }),
    downloadFile: () => files.download({ ...transfer, path: 'story.mp3' }),
    getLoadedUri(uri: string) {
      audio.load({ uri } as AudioTrack, {} as AudioListener);
      return load.mock.lastCall?.[0].uri;
    },
  };
}

afterEach(() => {
  vi.useRealTimers();
});

describe('latencyMs', () => {
  it('delays a request', async () => {
    vi.useFakeTimers();
    const { fetchStatus, send } = createSwitchedServices({ latencyMs: 400 });
    const pendingStatus = fetchStatus();
    await vi.advanceTimersByTimeAsync(399);
    expect(send).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(await pendingStatus).toBe(200);
  });
});

describe('isOffline', () => {
  it.each(['fetchStatus', 'uploadFile', 'downloadFile'] as const)('fails %s', async (name) => {
    await expect(createSwitchedServices({ isOffline: true })[name]()).rejects.toThrow('isOffline');
  });

  it('aborts a download that is under way', async () => {
    const { downloadFile, switches } = createSwitchedServices({});
    const download = downloadFile();
    switches.setState({ isOffline: true });
    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('blocks streamed audio but not a stored file', () => {
    const { getLoadedUri } = createSwitchedServices({ isOffline: true });
    expect(getLoadedUri(url)).toMatch(/^data:/);
    expect(getLoadedUri(`blob:${url}`)).toBe(`blob:${url}`);
  });
});

describe('refusalStatus', () => {
  it('401 refuses only requests that have a token', async () => {
    const { fetchStatus } = createSwitchedServices({ refusalStatus: 401 });
    expect(await fetchStatus({ headers: { Authorization: 'Bearer token' } })).toBe(401);
    expect(await fetchStatus({ method: 'POST' })).toBe(200);
  });

  it.each([403, 422] as const)('%i refuses only writes', async (refusalStatus) => {
    const { fetchStatus, uploadFile } = createSwitchedServices({ refusalStatus });
    expect(await fetchStatus({ method: 'PUT' })).toBe(refusalStatus);
    expect((await uploadFile()).status).toBe(refusalStatus);
    expect(await fetchStatus()).toBe(200);
  });
});
