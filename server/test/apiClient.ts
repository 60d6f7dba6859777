import {
  endpoints,
  errorBodySchema,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
  type Endpoints,
  type ErrorBody,
} from '@cobbletale/domain';

type Credentials = { token: string } | null;

/** Unchecked input. A `body` that is a `FormData` is sent as multipart. */
export type RawInput = { params?: object; query?: object; body?: unknown };

export type Refusal = ErrorBody['error'] & { status: number };

export type ApiClient = {
  send: (name: EndpointName, input?: RawInput, credentials?: Credentials) => Promise<Response>;
  /** Returns the reply, parsed by the endpoint's schema. Throws on any other status. */
  call: <Name extends EndpointName>(
    name: Name,
    input?: EndpointInput<Endpoints[Name]> | { body: FormData },
    credentials?: Credentials,
  ) => Promise<EndpointOutput<Endpoints[Name]>>;
  /** Returns the refusal. Throws when the request succeeds. */
  getRefusal: (name: EndpointName, input?: RawInput, credentials?: Credentials) => Promise<Refusal>;
};

export function buildUrl(
  baseUrl: string,
  endpoint: Pick<Endpoint, 'path'>,
  { params = {}, query = {} }: RawInput,
): URL {
  const values = new Map(Object.entries(params));
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(values.get(name)),
  );
  const url = new URL(baseUrl + path);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}

export function createApiClient(baseUrl: string): ApiClient {
  const send: ApiClient['send'] = (name, input = {}, credentials) => {
    const endpoint: Endpoint = endpoints[name];
    const headers = new Headers(
      credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
    );
    const body = input.body instanceof FormData ? input.body : JSON.stringify(input.body);
    if (typeof body === 'string') headers.set('Content-Type', 'application/json');
    return fetch(buildUrl(baseUrl, endpoint, input), { method: endpoint.method, headers, body });
  };

  return {
    send,
    async call(name, input, credentials) {
      const endpoint: Endpoint = endpoints[name];
      const response = await send(name, input as RawInput, credentials);
      if (response.status !== endpoint.status) {
        throw new Error(`${name} returned ${response.status}: ${await response.text()}`);
      }
      const reply = endpoint.response?.parse(await response.json());
      return reply as EndpointOutput<Endpoints[typeof name]>;
    },
    async getRefusal(name, input, credentials) {
      const response = await send(name, input, credentials);
      if (response.ok) throw new Error(`${name} returned ${response.status}; expected a refusal`);
      return { status: response.status, ...errorBodySchema.parse(await response.json()).error };
    },
  };
}
