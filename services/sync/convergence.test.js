import { test } from 'node:test';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { assertHistoriesConverge } from '../../tests/support/sync/randomHistory.js';

const historyCount = Number(process.env.SYNC_HISTORY_COUNT ?? 25);

test(`three devices converge on the expected rows in ${historyCount} random histories`, () =>
  assertHistoriesConverge(createMemoryRemote, { numRuns: historyCount }));
