import { projectPosition } from '@sobrou/domain/geo/projection';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getLayerTransform, getPointsPerKm, toScreenPoint } from '../../utils/map/camera.js';
import { isInside, layOutLabels, layOutPins } from '../../utils/map/layout.js';
import { MapLabels } from './MapLabels.js';
import { StorePin } from './StorePin.js';
import { TileLayers } from './TileLayers.js';

/** How far the surface extends past each edge of the viewport, so that a drag reveals drawn map. */
export const OVERSCAN = 180;

const MARKER_RADIUS = 14;

/** Everything that moves with the map, drawn once for `camera` and transformed to follow `liveCamera`. */
export function MapSurface({
  camera,
  liveCamera,
  size,
  baseMap,
  colors,
  location,
  radiusKm,
  stores,
  onSelect,
}) {
  const { t } = useTranslation();
  const liveStyle = useAnimatedStyle(() => ({ transform: getLayerTransform(camera, liveCamera.get()) }));
  const center = projectPosition(location);
  const origin = toScreenPoint(center, camera, size);
  const pins = layOutPins(stores, camera, size);
  const labels = layOutLabels({ pins, places: baseMap.places, origin, camera, size });
  const isDevice = location.source === 'device';
  const markerColor = isDevice ? colors.position : colors.textSecondary;

  return (
    <Animated.View style={[styles.surface, size, liveStyle]}>
      <View
        accessible
        role="img"
        aria-label={t('map.description', { label: location.label, radiusKm })}
        style={styles.picture}
      >
        <Svg {...size}>
          <TileLayers tiles={baseMap.tiles} camera={camera} size={size} colors={colors} />
          <Circle
            cx={origin.x}
            cy={origin.y}
            r={radiusKm * getPointsPerKm({ y: center.y, zoom: camera.zoom })}
            fill={colors.primary}
            fillOpacity={0.06}
            stroke={colors.primary}
            strokeOpacity={0.6}
            strokeWidth={1.5}
            testID="map-radius"
          />
          <MapLabels labels={labels} colors={colors} />
        </Svg>
      </View>
      <View
        style={[
          styles.marker,
          { left: origin.x - MARKER_RADIUS, top: origin.y - MARKER_RADIUS },
          isDevice && styles.abovePins,
        ]}
      >
        <Svg width={2 * MARKER_RADIUS} height={2 * MARKER_RADIUS} viewBox="-14 -14 28 28">
          <Circle r={MARKER_RADIUS} fill={markerColor} opacity={0.2} />
          <Circle r={6} fill={markerColor} stroke={colors.onBrand} strokeWidth={2} testID="map-position" />
        </Svg>
      </View>
      {pins.map((pin) => (
        <StorePin
          key={pin.stores[0].id}
          pin={pin}
          colors={colors}
          isOffscreen={!isInside(pin, size, OVERSCAN)}
          onSelect={onSelect}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
  marker: { position: 'absolute', pointerEvents: 'none' },
  abovePins: { zIndex: 1 },
  picture: { pointerEvents: 'none' },
});
