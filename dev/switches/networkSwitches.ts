import { RefusalError, type ErrorCode, type HttpMethod } from '@cobbletale/domain';

import type { Services } from '@/services/services';
import type { TransportResponse } from '@/services/transport';
import type { ReadonlyStore } from '@/store/readonlyStore';

import { toRefusalResponse } from '../fake/refusalResponse';

const CODE_BY_STATUS = {
  401: 'unauthenticated',
  403: 'forbidden',
  422: 'invalid_input',
} as const satisfies Record<number, ErrorCode>;

/** An empty file, which a player fails to load. */
const UNREACHABLE_AUDIO_URI = 'data:audio/mpeg;base64,';

export type NetworkSwitches = {
  /** The delay before each request, upload and download. */
  latencyMs: number;
  /** Fails requests, uploads and downloads, those under way included, and new audio streams. */
  isOffline: boolean;
  /** 401 refuses each request that has a token. 403 and 422 refuse each write. */
  refusalStatus: keyof typeof CODE_BY_STATUS | null;
};

type SwitchStore = ReadonlyStore<NetworkSwitches>;
type NetworkServices = Pick<Services, 'transport' | 'files' | 'audio'>;

async function runTransfer<Result>(
  switches: SwitchStore,
  callerSignal: AbortSignal,
  transfer: (signal: AbortSignal) => Result | Promise<Result>,
): Promise<Result> {
  const { isOffline, latencyMs } = switches.getState();
  if (isOffline) throw new Error('The isOffline switch is on');

  const disconnection = new AbortController();
  const signal = AbortSignal.any([callerSignal, disconnection.signal]);
  const unsubscribe = switches.subscribe((state) => {
    if (state.isOffline) disconnection.abort();
  });
  try {
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    signal.throwIfAborted();
    return await transfer(signal);
  } finally {
    unsubscribe();
  }
}

function findForcedRefusal(
  switches: SwitchStore,
  method: HttpMethod,
  headers: Record<string, string>,
): TransportResponse | null {
  const { refusalStatus } = switches.getState();
  if (refusalStatus === null) return null;
  const isRefused = refusalStatus === 401 ? 'Authorization' in headers : method !== 'GET';
  if (!isRefused) return null;
  const message = `The refusalStatus switch is set to ${refusalStatus}`;
  return toRefusalResponse(new RefusalError(CODE_BY_STATUS[refusalStatus], message));
}

/** Wraps the services that use the network, so that they obey `switches`. */
export function applyNetworkSwitches(
  switches: SwitchStore,
  { transport, files, audio }: NetworkServices,
): NetworkServices {
  return {
    transport: {
      send: (request) =>
        runTransfer(switches, request.signal, (signal) => {
          const refusal = findForcedRefusal(switches, request.method, request.headers);
          return refusal ?? transport.send({ ...request, signal });
        }),
      upload: (request) =>
        runTransfer(switches, request.signal, (signal) => {
          const refusal = findForcedRefusal(switches, 'POST', request.headers);
          return refusal ?? transport.upload({ ...request, signal });
        }),
    },
    files: {
      ...files,
      download: (request) =>
        runTransfer(switches, request.signal, (signal) => files.download({ ...request, signal })),
    },
    audio: {
      ...audio,
      load(track, listener) {
        const isUnreachable = switches.getState().isOffline && /^https?:/.test(track.uri);
        audio.load(isUnreachable ? { ...track, uri: UNREACHABLE_AUDIO_URI } : track, listener);
      },
    },
  };
}
