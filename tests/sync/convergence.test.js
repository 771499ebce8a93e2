import { test } from 'node:test';
import { createAccount } from '../../dev/accounts.js';
import { createEmulatorRemote } from '../support/sync/emulatorRemote.js';
import { assertHistoriesConverge } from '../support/sync/randomHistory.js';

test('three devices converge on the expected rows under the real rules', () =>
  assertHistoriesConverge(async () => createEmulatorRemote(await createAccount()), {
    numRuns: Number(process.env.SYNC_HISTORY_COUNT ?? 3),
    endOnFailure: true,
  }));
