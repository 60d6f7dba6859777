import type { Endpoint, EndpointOutput, ParsedEndpointInput } from '@cobbletale/domain';

import type { Account, FakeState } from './fakeState';

export type UploadMetadata = { extension: string; bytes: number } & (
  { kind: 'audio'; audioSec: number } | { kind: 'photo'; width: number; height: number }
);

/** Holds the bytes of media. The fake itself stores only URLs. */
export type FakeMediaStore = {
  /** Resolves to null when the file is neither audio nor a photo. */
  readMetadata: (fileUri: string) => Promise<UploadMetadata | null>;
  /** Returns a URL that ends in `fileName`. Its `getThumbnailUrl` serves the same bytes. */
  storeFile: (fileUri: string, fileName: string) => Promise<string>;
  getBytes: (url: string) => Promise<number>;
};

export type FakeContext = {
  state: FakeState;
  mediaStore: FakeMediaStore;
  /** Returns a random UUID, for ids, tokens and codes. */
  createId: () => string;
};

type HandlerInput<E extends Endpoint> = FakeContext &
  ParsedEndpointInput<E> & {
    caller: E['access'] extends 'user' | 'moderator' ? Account : Account | null;
    token: string | undefined;
    /** Set only for an upload. */
    fileUri: string | undefined;
  };

/** Runs after the access check and input parsing. Returns the reply, or throws a `RefusalError`. */
export type FakeHandler<E extends Endpoint> = (
  input: HandlerInput<E>,
) => EndpointOutput<E> | Promise<EndpointOutput<E>>;

export type FakeHandlers<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: FakeHandler<Table[Name]>;
};
