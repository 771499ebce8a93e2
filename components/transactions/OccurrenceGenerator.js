import { useEffect } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useToday } from '../../hooks/useToday.js';
import { generateOccurrences } from '../../services/repositories/occurrences.js';

/** A background task that extends the recurring series at start and at midnight, offline too. */
export function OccurrenceGenerator() {
  const { store } = useSession();
  const today = useToday();
  useEffect(() => {
    store
      .write((transaction) => generateOccurrences(transaction, today))
      .catch((error) => console.error('Generating recurring entries failed', error));
  }, [store, today]);
  return null;
}
