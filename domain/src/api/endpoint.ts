import type { z } from 'zod';

/**
 * - `anonymous`: the app sends no token and the server reads none.
 * - `optional`: open to guests; a valid token can change the reply.
 * - `user`: needs a session.
 * - `moderator`: needs a session with the moderator role.
 */
export type Access = 'anonymous' | 'optional' | 'user' | 'moderator';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One API route. The client, the server, the fake and the OpenAPI document all read it. */
export type Endpoint = {
  method: HttpMethod;
  path: string;
  summary: string;
  access: Access;
  /** The success status. 204 routes have no `response`. */
  status: 200 | 201 | 204;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
};

type InputPart = 'params' | 'query' | 'body';

/** The parts whose schema accepts their absence. */
type OptionalPart<E extends Endpoint> = {
  [Part in InputPart & keyof E]: undefined extends z.input<E[Part]> ? Part : never;
}[InputPart & keyof E];

/** What a caller passes to an endpoint, before parsing. */
export type EndpointInput<E extends Endpoint> = {
  [Part in Exclude<InputPart & keyof E, OptionalPart<E>>]: z.input<E[Part]>;
} & { [Part in OptionalPart<E>]?: z.input<E[Part]> };

/** What a handler receives, after parsing. */
export type ParsedEndpointInput<E extends Endpoint> = {
  [Part in InputPart & keyof E]: z.output<E[Part]>;
};

export type EndpointOutput<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
