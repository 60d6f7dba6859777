import {
  endpoints,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type Endpoints,
} from '@cobbletale/domain';
import { expect } from 'vitest';

import { createApiClient, type ApiClient } from '@/api/client';
import type { Transport, TransportResponse } from '@/services/transport';

import { API_URL, getDemoFilePath } from '../nodeFake';

/**
 * The app's own client, which checks each reply's status and schema. This wrapper also fails on a
 * field that the schema lacks, and adds each endpoint that succeeds to `exercisedEndpoints`.
 */
export function createContractClient(
  transport: Transport,
  exercisedEndpoints: Set<EndpointName>,
  token: string | null,
) {
  async function runRequest<Output>(name: EndpointName, send: (api: ApiClient) => Promise<Output>) {
    let replyBody = '';
    function recordResponse(response: TransportResponse) {
      replyBody = response.body;
      return response;
    }

    const output = await send(
      createApiClient({
        baseUrl: API_URL,
        getToken: () => token,
        transport: {
          send: (request) => transport.send(request).then(recordResponse),
          upload: (request) => transport.upload(request).then(recordResponse),
        },
      }),
    );
    expect(replyBody === '' ? undefined : JSON.parse(replyBody)).toEqual(output);
    exercisedEndpoints.add(name);
    return output;
  }

  return {
    call: <Name extends EndpointName>(name: Name, input: EndpointInput<Endpoints[Name]>) =>
      runRequest(name, (api) => api.call(endpoints[name], input)),
    /** For input that the endpoint's types would reject. */
    callUntyped: (name: EndpointName, input: object) =>
      runRequest(name, (api) =>
        api.call<Endpoint>(endpoints[name], input as EndpointInput<Endpoint>),
      ),
    upload: (demoFile: string) =>
      runRequest('uploadMedia', (api) => api.upload(getDemoFilePath(demoFile))),
  };
}

export type ContractClient = ReturnType<typeof createContractClient>;
