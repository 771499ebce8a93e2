import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@sobrou/domain/comparison/radius';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Sheet } from '../modals/Sheet.js';
import { LocationPicker } from './LocationPicker.js';

const SHEET_CONTENT_FRACTION = 0.78;
const RADIUS_STEPS_KM = [MIN_RADIUS_KM, 2, 3, 4, 5, 7, 10, 15, MAX_RADIUS_KM];

/** Shows and changes the place and radius of a ready `search`. It suits a header or a page. */
export function LocationBar({ search }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { location, radiusKm, setRadiusKm } = search;
  // The sheet stays open until the location that it was opened for is replaced.
  const [editedLocation, setEditedLocation] = useState(null);

  const renderStepButton = (icon, label, stepKm) => (
    <IconOnlyButton icon={icon} label={label} disabled={!stepKm} onPress={() => setRadiusKm(stepKm)} />
  );

  function selectPlace(place) {
    setEditedLocation(null);
    search.selectPlace(place);
  }

  return (
    <Row gap="xs" style={styles.bar} testID="location-bar">
      <Touchable
        aria-label={t('location.change', location)}
        style={styles.place}
        onPress={() => setEditedLocation(location)}
        testID="location-button"
      >
        <Icon name={location.source === 'device' ? 'navigate' : 'location'} color="primary" size={18} />
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {location.label}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {renderStepButton(
        'remove',
        t('location.decreaseRadius'),
        RADIUS_STEPS_KM.findLast((km) => km < radiusKm),
      )}
      <AppText
        aria-live="polite"
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.radius}
        testID="radius-value"
      >
        {t('location.radius', { radiusKm })}
      </AppText>
      {renderStepButton(
        'add',
        t('location.increaseRadius'),
        RADIUS_STEPS_KM.find((km) => km > radiusKm),
      )}
      {editedLocation === location ? (
        <Sheet title={t('location.promptTitle')} onClose={() => setEditedLocation(null)}>
          {/* A full-height sheet keeps the field still as the number of results changes. */}
          <View style={{ minHeight: height * SHEET_CONTENT_FRACTION }}>
            <LocationPicker search={search} onSelect={selectPlace} />
          </View>
        </Sheet>
      ) : null}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, shadow }) => ({
  bar: { padding: spacing.xs, borderRadius: radius.card, backgroundColor: colors.card, ...shadow.medium },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  radius: { minWidth: 48, flexShrink: 0 },
}));
