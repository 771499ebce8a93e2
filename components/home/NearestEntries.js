import { useNavigation } from '@react-navigation/native';
import { getMonthKey } from '@sobrou/domain/dates';
import { useDayLabel } from '../../hooks/useDayLabel.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { nearestEntriesQuery } from '../../services/repositories/transactionLists.js';
import { RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { EntryRow } from '../transactions/EntryRow.js';

const ROW_COUNT = 3;

function EntriesCard({ name, entries }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const formatDay = useDayLabel();
  if (entries.length === 0) return null;
  const openList = () =>
    navigation.navigate('Transactions', {
      monthKey: getMonthKey(entries[0].date),
      isUpcomingExpanded: name === 'upcoming',
    });
  return (
    <SectionCard
      title={t(`home.${name}.title`)}
      action={{ label: t(`home.${name}.action`), onPress: openList }}
    >
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            dateLabel={formatDay(entry.date, 'day')}
            testID={`home-${name}-row`}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}

/** The latest and the upcoming entries. */
export function NearestEntries() {
  const query = useLiveQuery(nearestEntriesQuery, { today: useToday(), limit: ROW_COUNT });
  return (
    <QueryBoundary query={query}>
      {({ recentEntries, upcomingEntries }) => (
        <>
          <EntriesCard name="recent" entries={recentEntries} />
          <EntriesCard name="upcoming" entries={upcomingEntries} />
        </>
      )}
    </QueryBoundary>
  );
}
