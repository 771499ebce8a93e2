import { formatAddress } from '@sobrou/domain/geo/address';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../cards/ListRow.js';
import { Money } from '../common/Money.js';
import { describePosition } from './describePosition.js';
import { MapSheetList } from './MapSheet.js';

export function StoreList({ stores, onSelect }) {
  const translator = useTranslation();
  const renderStore = ({ item: store }) => (
    <ListRow
      icon={store.visit ? 'bag-check' : 'storefront'}
      tone={store.visit ? 'success' : 'primary'}
      title={store.name}
      subtitle={[describePosition(store, translator), formatAddress(store.address)].join('\n')}
      trailing={store.visit && <Money cents={store.visit.totalCents} />}
      onPress={() => onSelect(store)}
      testID="map-store-row"
    />
  );
  return <MapSheetList data={stores} renderItem={renderStore} />;
}
