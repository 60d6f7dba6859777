import { QueryObserver } from '@tanstack/react-query';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { REQUEST_TIMEOUT_MS } from '@/api/idleTimeout';

import {
  advanceTime,
  installFakeTimers,
  launchPhone,
  ONE_HOUR_MS,
  type Phone,
} from '../../test/offline/phone';
import { createScriptedServer, type ScriptedServer } from '../../test/offline/scriptedServer';

installFakeTimers();

let server: ScriptedServer;
let phone: Phone;

beforeEach(async () => {
  server = createScriptedServer();
  phone = await launchPhone(server);
});

const isOnline = () => phone.connectivity.getState().isOnline;

describe('connectivity', () => {
  it('is offline as soon as the system reports no network', () => {
    phone.offline.handleNetworkChange(false);
    expect(isOnline()).toBe(false);
  });

  it.each(['hang', 'login_page'] as const)(
    'is offline on Wi-Fi with no route to the API: %s',
    async (fault) => {
      server.getFault = () => fault;
      phone.offline.handleNetworkChange(true);
      await advanceTime(REQUEST_TIMEOUT_MS);
      expect(isOnline()).toBe(false);
    },
  );

  it('returns within 30 s of the server, with no system event', async () => {
    phone.disconnectNetwork();
    await advanceTime(ONE_HOUR_MS);
    server.clearFaults();
    await advanceTime(30_000);
    expect(isOnline()).toBe(true);
  });

  it('ignores a probe that hangs on the previous network', async () => {
    server.getFault = () => 'hang';
    phone.offline.handleNetworkChange(true);
    await phone.reconnectNetwork();
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(isOnline()).toBe(true);
  });

  it('probes only at launch while online', async () => {
    await advanceTime(ONE_HOUR_MS);
    expect(server.countRequests('GET /health')).toBe(1);
  });

  it('refetches the queries on screen when it returns', async () => {
    const queryFn = vi.fn(() => 'results');
    new QueryObserver(phone.queryClient, { queryKey: ['search'], queryFn }).subscribe(vi.fn());
    await advanceTime();
    phone.disconnectNetwork();
    await phone.reconnectNetwork();
    expect(queryFn).toHaveBeenCalledTimes(2);
  });
});
