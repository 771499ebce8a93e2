import { addCalendarMonths, toSaoPauloDate } from '@sobrou/domain/dates';

export const getDateInMonths = (monthOffset) => addCalendarMonths(toSaoPauloDate(Date.now()), monthOffset);

export function buildDream(overrides) {
  return {
    id: 'trip',
    title: 'Trip',
    targetAmountCents: 100_000,
    targetDate: null,
    startDate: getDateInMonths(0),
    icon: 'airplane',
    color: '#4facfe',
    isPinned: false,
    isArchived: false,
    createdAt: 1,
    ...overrides,
  };
}

export function buildContribution(amountCents, { monthOffset = 0, ...overrides } = {}) {
  const date = getDateInMonths(monthOffset);
  return { dreamId: 'trip', amountCents, date, isInitialAmount: false, createdAt: 1, ...overrides };
}
