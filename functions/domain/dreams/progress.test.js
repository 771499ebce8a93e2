import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../money.js';
import { computeProgress, selectLeadingDreams } from './progress.js';

const TODAY = '2027-03-15';
const getProgress = (netCents, overrides) =>
  computeProgress({ targetAmountCents: 100_000, targetDate: null, netCents, ...overrides }, TODAY);

test('only a reached target reads as 100%, and no amount is negative', () => {
  assert.equal(getProgress(99_600).percent, 99);
  const differences = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer());
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
      differences,
      (targetAmountCents, differenceCents) => {
        const progress = getProgress(targetAmountCents + differenceCents, { targetAmountCents });
        const { savedCents, remainingCents, excessCents, percent } = progress;
        assert.equal(percent === 100, differenceCents >= 0);
        assert.equal(progress.status, differenceCents >= 0 ? 'achieved' : 'active');
        assert.equal(savedCents + remainingCents - excessCents, targetAmountCents);
        assert.ok(Math.min(savedCents, remainingCents, excessCents, percent) >= 0);
      },
    ),
    { seed: 1 },
  );
});

test('only an active Dream is overdue, from the day after its date', () => {
  assert.equal(getProgress(0, { targetDate: TODAY }).isOverdue, false);
  assert.equal(getProgress(0, { targetDate: '2027-03-14' }).isOverdue, true);
  assert.equal(getProgress(100_000, { targetDate: '2027-03-14' }).isOverdue, false);
  assert.equal(getProgress(0, { targetDate: '2027-03-14', isArchived: true }).isOverdue, false);
});

test('pinned Dreams lead, followed by active ones up to three', () => {
  const dreams = ['achieved', 'active', 'active', 'active', 'archived', 'achieved'].map((status, id) => ({
    id,
    status,
  }));
  const selectIds = (pinnedIds) =>
    selectLeadingDreams(dreams.map((dream) => ({ ...dream, isPinned: pinnedIds.includes(dream.id) }))).map(
      ({ id }) => id,
    );
  assert.deepEqual(selectIds([]), [1, 2, 3]);
  assert.deepEqual(selectIds([4, 5]), [5, 1, 2]);
  assert.deepEqual(selectIds([0, 1, 3, 5]), [0, 1, 3, 5]);
});
