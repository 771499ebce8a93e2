import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';

/** Each of `links` has a `routeName` and further `ListRow` props. */
export function RouteLinksCard({ title, links }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <SectionCard title={title}>
      <RowGroup>
        {links.map(({ routeName, ...rowProps }) => (
          <ListRow
            key={routeName}
            title={t(`account.routes.${routeName}`)}
            testID={`more-link-${routeName}`}
            onPress={() => navigation.navigate(routeName)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
