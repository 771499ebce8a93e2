import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { formatDistance } from '../../utils/formatDistance.js';
import { computeScaleBar, MAX_ZOOM, MIN_ZOOM, zoomCamera } from '../../utils/map/camera.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';

/** The scale bar, the data credit and the zoom buttons along the bottom of the map. */
export function MapControls({ camera, homeCamera, onMove }) {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { distanceKm, width } = computeScaleBar(camera);
  return (
    <>
      <View style={styles.legend}>
        <AppText variant="caption" maxFontSizeMultiplier={1.2} testID="map-scale">
          {formatDistance(distanceKm, language)}
        </AppText>
        <View style={[styles.scaleBar, { width }]} />
        <AppText
          variant="attribution"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={styles.credit}
        >
          {t('map.credit')}
        </AppText>
      </View>
      <Row gap="none" style={styles.buttons}>
        <IconOnlyButton
          icon="remove"
          tone="text"
          label={t('map.zoomOut')}
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => onMove(zoomCamera(camera, 0.5))}
        />
        <IconOnlyButton
          icon="add"
          tone="text"
          label={t('map.zoomIn')}
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => onMove(zoomCamera(camera, 2))}
        />
        <IconOnlyButton
          icon="locate"
          tone="text"
          label={t('map.recenter')}
          onPress={() => onMove(homeCamera)}
        />
      </Row>
    </>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, shadow }) => ({
  legend: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
  credit: { marginTop: spacing.xs },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    ...shadow.medium,
  },
}));
