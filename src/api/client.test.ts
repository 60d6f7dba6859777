import { endpoints } from '@cobbletale/domain';
import { beforeEach, expect, it, vi } from 'vitest';

import type { Transport } from '@/services/transport';

import { NetworkError } from './apiError';
import { createApiClient } from './client';

const EMPTY_LIST = { status: 200, body: '{"items":[],"nextCursor":null}' };
const FAVOURITE = { params: { experienceId: 'a/b' } };

function createClient(response = EMPTY_LIST) {
  const transport = {
    send: vi.fn<Transport['send']>(async () => response),
    upload: vi.fn<Transport['upload']>(),
  };
  const callbacks = { onUnauthenticated: vi.fn(), onReachability: vi.fn() };
  return {
    ...transport,
    ...callbacks,
    api: createApiClient({
      baseUrl: 'https://api.example.com',
      transport,
      getToken: () => 'token',
      ...callbacks,
    }),
  };
}

beforeEach(() => void vi.useFakeTimers());

it('encodes typed text in the query', async () => {
  const { api, send } = createClient();
  await api.call(endpoints.searchExperiences, { query: { query: 'a&b=%', type: undefined } });
  expect(send.mock.calls[0]![0].url).toBe('https://api.example.com/experiences?query=a%26b%3D%25');
});

it('sends no token to an anonymous endpoint', async () => {
  const { api, send } = createClient({ status: 204, body: '' });
  await api.call(endpoints.sendDiagnostics, { body: { events: [] } });
  expect(send.mock.calls[0]![0].headers).not.toHaveProperty('Authorization');
});

it('reports the token that a 401 rejected', async () => {
  const { api, onUnauthenticated } = createClient({
    status: 401,
    body: '{"error":{"code":"unauthenticated","message":""}}',
  });
  await expect(api.call(endpoints.getAccount, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(onUnauthenticated).toHaveBeenCalledWith('token');
});

it.each([200, 401, 403])(
  "does not take a captive portal's %d for the API's answer",
  async (status) => {
    const { api, onUnauthenticated } = createClient({ status, body: '<html>Hotel Wi-Fi</html>' });
    await expect(api.call(endpoints.addFavourite, FAVOURITE)).rejects.toThrow(NetworkError);
    expect(onUnauthenticated).not.toHaveBeenCalled();
  },
);

it('times out after 15 s and reports the server as unreachable', async () => {
  const { api, send, onReachability } = createClient();
  send.mockReturnValue(new Promise(() => {}));
  await Promise.all([
    expect(api.call(endpoints.getHealth, {})).rejects.toThrow(NetworkError),
    vi.advanceTimersByTimeAsync(15_000),
  ]);
  expect(onReachability).toHaveBeenCalledWith(false);
});

it("does not take the caller's abort for being offline", async () => {
  const { api, onReachability } = createClient();
  await expect(api.call(endpoints.getHealth, { signal: AbortSignal.abort() })).rejects.toThrow(
    NetworkError,
  );
  expect(onReachability).not.toHaveBeenCalled();
});

it('lets an upload run past 15 s while bytes move', async () => {
  const { api, upload } = createClient();
  const media = { kind: 'audio', url: 'story.mp3', bytes: 6, audioSec: 5 };
  upload.mockImplementation(async ({ onProgress }) => {
    for (let sentBytes = 1; sentBytes <= 6; sentBytes++) {
      await vi.advanceTimersByTimeAsync(10_000);
      onProgress({ sentBytes, totalBytes: 6 });
    }
    return { status: 201, body: JSON.stringify(media) };
  });
  expect(await api.upload('file:///story.mp3')).toEqual(media);
});
