export const DREAM_STATUSES = ['active', 'achieved', 'archived'];

const LEADING_DREAM_COUNT = 3;

/**
 * `netCents` is the sum of the Dream's contributions. It is negative when devices withdrew the same money
 * while offline; `overdrawnCents` then holds the difference.
 */
export function computeProgress({ targetAmountCents, targetDate, isArchived, netCents }, today) {
  const savedCents = Math.max(0, netCents);
  const unarchivedStatus = savedCents >= targetAmountCents ? 'achieved' : 'active';
  const status = isArchived ? 'archived' : unarchivedStatus;
  return {
    status,
    savedCents,
    remainingCents: Math.max(0, targetAmountCents - savedCents),
    excessCents: Math.max(0, savedCents - targetAmountCents),
    overdrawnCents: Math.max(0, -netCents),
    // Rounded down, so that only a reached target reads as 100.
    percent: Math.min(100, Math.floor((savedCents * 100) / targetAmountCents)),
    isOverdue: status === 'active' && targetDate !== null && targetDate < today,
  };
}

/** Archiving moves no money, so archived Dreams count until their savings are withdrawn. */
export function sumSavedCents(dreams) {
  return dreams.reduce((sum, dream) => sum + dream.savedCents, 0);
}

/** Returns every pinned Dream, followed by active ones in the given order up to LEADING_DREAM_COUNT. */
export function selectLeadingDreams(dreams) {
  const pinnedDreams = dreams.filter((dream) => dream.isPinned && dream.status !== 'archived');
  const otherDreams = dreams.filter((dream) => !dream.isPinned && dream.status === 'active');
  return [...pinnedDreams, ...otherDreams].slice(0, Math.max(LEADING_DREAM_COUNT, pinnedDreams.length));
}
