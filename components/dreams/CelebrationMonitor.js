import { useEffect, useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { dequeueCelebration, nextCelebrationQuery } from '../../services/repositories/dreamsCelebrations.js';

/** Shows each queued celebration. It leaves the stored queue first, so that a restart cannot repeat it. */
export function CelebrationMonitor() {
  const { store } = useSession();
  const { data: queuedDream } = useLiveQuery(nextCelebrationQuery);
  const [dreams, setDreams] = useState([]);

  useEffect(() => {
    if (!queuedDream) return;
    dequeueCelebration(store, queuedDream.id).then(
      () => setDreams((previousDreams) => [...previousDreams, queuedDream]),
      (error) => console.error(`The celebration of Dream ${queuedDream.id} stays queued`, error),
    );
  }, [store, queuedDream]);

  const [dream] = dreams;
  if (!dream) return null;
  // Required on first use, which keeps it off the start-up path.
  const { Celebration } = require('./Celebration.js');
  const closeCelebration = () => setDreams(dreams.filter(({ id }) => id !== dream.id));
  return <Celebration key={dream.id} dream={dream} onClose={closeCelebration} />;
}
