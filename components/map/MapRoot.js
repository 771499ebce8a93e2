import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StoreMap } from './StoreMap.js';

export function MapRoot({ search }) {
  return (
    <GestureHandlerRootView>
      <StoreMap search={search} />
    </GestureHandlerRootView>
  );
}
