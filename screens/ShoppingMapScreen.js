import { View } from 'react-native';
import { FeatureGate } from '../components/common/FeatureGate.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { LocationPrompt } from '../components/location/LocationPrompt.js';
import { useAsyncValue } from '../hooks/useAsyncValue.js';
import { useEntitlements } from '../hooks/useEntitlements.js';
import { useSearchLocation } from '../hooks/useSearchLocation.js';
import { useTranslation } from '../hooks/useTranslation.js';

// The map extends under the header's rounded corners.
const HEADER_STYLE = { zIndex: 1 };

// The map's gesture and animation libraries are a third of the web bundle.
const loadMapModule = () => import('../components/map/MapRoot.js');

/** Mounted inside the gate, so that a user without the plan is not asked for location access. */
function ShoppingMapContent() {
  const search = useSearchLocation();
  const mapModule = useAsyncValue(loadMapModule);
  if (search.status === 'ready') {
    return <QueryBoundary query={mapModule}>{({ MapRoot }) => <MapRoot search={search} />}</QueryBoundary>;
  }
  return (
    <Screen>
      <LocationPrompt search={search} />
    </Screen>
  );
}

export default function ShoppingMapScreen() {
  const { t } = useTranslation();
  const { canUse } = useEntitlements();
  const header = (
    <View style={HEADER_STYLE}>
      <ScreenHeader title={t('map.title')} />
    </View>
  );
  return (
    <Screen header={header} isScrollable={!canUse('shoppingMap')} testID="shopping-map-screen">
      <FeatureGate feature="shoppingMap">
        <ShoppingMapContent />
      </FeatureGate>
    </Screen>
  );
}
