import type { Access, Endpoint, EndpointOutput, ParsedEndpointInput } from '@cobbletale/domain';
import type { Request, Response } from 'express';

import type { Caller } from '../accounts/sessions';

export type { Caller };

type CallerWith<A extends Access> = A extends 'user' | 'moderator' ? Caller : Caller | null;

type HandlerInput<E extends Endpoint> = ParsedEndpointInput<E> & {
  caller: CallerWith<E['access']>;
  request: Request;
  response: Response;
};

/** Runs after the access check and input parsing. Returns the reply, or throws a `RefusalError`. */
export type Handler<E extends Endpoint> = (input: HandlerInput<E>) => Promise<EndpointOutput<E>>;

/** One handler for each entry of an endpoint table, such as `typeof reviewEndpoints`. */
export type Handlers<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: Handler<Table[Name]>;
};
