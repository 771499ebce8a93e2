import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DirectionsButton } from '../location/DirectionsButton.js';
import { MapSheet } from './MapSheet.js';
import { StoreDetails } from './StoreDetails.js';
import { StoreList } from './StoreList.js';

/** Shows the only one of `stores`, or their list, from which each opens. */
export function StoreSheet({ stores, period, onClose }) {
  const { t } = useTranslation();
  const [openedId, setOpenedId] = useState(null);
  const openedStore = stores.find(({ id }) => id === openedId);
  const store = stores.length === 1 ? stores[0] : openedStore;
  return (
    <MapSheet
      title={store?.name ?? t('map.groupedStores', { count: stores.length })}
      footer={store && <DirectionsButton store={store} />}
      isCompact={stores.length === 1 && !store.visit}
      onBack={openedStore && (() => setOpenedId(null))}
      onClose={onClose}
    >
      {store ? (
        <StoreDetails store={store} period={period} />
      ) : (
        <StoreList stores={stores} onSelect={({ id }) => setOpenedId(id)} />
      )}
    </MapSheet>
  );
}
