import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { useTranslation } from '../../hooks/useTranslation.js';
import { PIN_SIZE } from '../../utils/map/layout.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';

const PIN_OUTLINE = 'M22 42l-6.5-8.4a16 16 0 1 1 13 0z';

/** The pin of one store, or with their count, of several that would overlap. */
export function StorePin({ pin: { x, y, stores }, colors, isOffscreen, onSelect }) {
  const { t } = useTranslation();
  const isVisited = stores.some(({ visit }) => visit);
  const [{ name }] = stores;
  const singleLabel = isVisited ? t('map.visitedPin', { name }) : name;
  return (
    <Touchable
      aria-label={stores.length > 1 ? t('map.groupedStores', { count: stores.length }) : singleLabel}
      aria-hidden={isOffscreen}
      tabIndex={isOffscreen ? -1 : 0}
      style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE }]}
      onPress={() => onSelect(stores)}
      testID="store-pin"
    >
      <Svg width={PIN_SIZE} height={PIN_SIZE}>
        <Ellipse cx={22} cy={42} rx={6} ry={2} fill={colors.backdrop} opacity={0.4} />
        <Path
          d={PIN_OUTLINE}
          fill={isVisited ? colors.visitedPin : colors.brand}
          stroke={colors.onBrand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.head}>
        {stores.length > 1 ? (
          <AppText variant="label" color="onBrand" maxFontSizeMultiplier={1}>
            {stores.length}
          </AppText>
        ) : (
          <Icon name={isVisited ? 'bag-check' : 'storefront'} size={16} color="onBrand" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  head: {
    position: 'absolute',
    top: 0,
    width: PIN_SIZE,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
