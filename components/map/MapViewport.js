import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useBaseMap } from '../../hooks/useBaseMap.js';
import { useMapCamera } from '../../hooks/useMapCamera.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { fitCamera, panCamera } from '../../utils/map/camera.js';
import { getMapColors } from '../../utils/map/colors.js';
import { Button } from '../buttons/Button.js';
import { MapControls } from './MapControls.js';
import { MapSurface, OVERSCAN } from './MapSurface.js';

const CONTROLS_HEIGHT = 32;

/** An interactive map of `width` by `height`, whose top `topInset` points are covered by other views. */
export function MapViewport({ width, height, topInset, location, radiusKm, stores, onSelect }) {
  const { t } = useTranslation();
  const colors = getMapColors(useTheme());
  const homeCamera = useMemo(() => {
    const freeSize = { width, height: height - topInset - CONTROLS_HEIGHT };
    return panCamera(fitCamera(location, radiusKm, freeSize), 0, (topInset - CONTROLS_HEIGHT) / 2);
  }, [location, radiusKm, width, height, topInset]);
  const { camera, liveCamera, gesture, moveCamera } = useMapCamera(homeCamera, { width, height });
  const size = { width: width + 2 * OVERSCAN, height: height + 2 * OVERSCAN };
  const baseMap = useBaseMap(camera, size);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport} testID="shopping-map">
          {/* A new key replaces the drawing and its transform in one frame, so the map does not jump. */}
          <MapSurface
            key={Object.values(camera).join()}
            {...{ camera, liveCamera, size, baseMap, colors, location, radiusKm, stores, onSelect }}
          />
        </View>
      </GestureDetector>
      <MapControls camera={camera} homeCamera={homeCamera} onMove={moveCamera} />
      {baseMap.error ? (
        <Button
          variant="danger"
          icon="refresh"
          label={t('map.reloadTiles')}
          style={[styles.retry, { top: topInset }]}
          onPress={baseMap.retry}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  retry: { position: 'absolute', alignSelf: 'center' },
});
