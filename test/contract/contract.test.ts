import { endpoints } from '@cobbletale/domain';
import { afterAll, beforeAll, beforeEach, describe, expect } from 'vitest';

import { describeAccess } from './accessContract';
import { describeAccounts } from './accountContract';
import { startFake, startServerPair } from './backends';
import { createContractContext, it, type ContractContext } from './contractContext';
import { describeDiagnostics } from './diagnosticContract';
import { describeDrafts } from './draftContract';
import { describeInstitutions } from './institutionContract';
import { describeLibrary } from './libraryContract';
import { describeModeration } from './moderationContract';
import { describePublishing } from './publishingContract';
import { describeReviews } from './reviewContract';
import { describeSearch } from './searchContract';

describe.each([
  ['the in-memory fake', startFake],
  ['two production servers', startServerPair],
])('%s', (_name, startBackend) => {
  const teardowns: (() => Promise<unknown>)[] = [];
  let context: ContractContext;

  beforeAll(async () => {
    const backend = await startBackend((teardown) => teardowns.unshift(teardown));
    context = await createContractContext(backend);
  }, 120_000);

  beforeEach((testContext) => {
    Object.assign(testContext, context);
  });

  afterAll(async () => {
    for (const teardown of teardowns) await teardown();
  }, 60_000);

  describeAccess();
  describeAccounts();
  describeDrafts();
  describePublishing();
  describeSearch();
  describeReviews();
  describeLibrary();
  describeModeration();
  describeInstitutions();
  describeDiagnostics();

  it('has answered every endpoint successfully in the tests above', ({ exercisedEndpoints }) => {
    expect([...exercisedEndpoints].sort()).toEqual(Object.keys(endpoints).sort());
  });
});
