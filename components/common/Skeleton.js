import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { Column, Row } from './Layout.js';

/** The loading state: `rowCount` pulsing placeholder rows in a card. */
export function Skeleton({ rowCount = 3 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.rows, { opacity }]}>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex}>
            <View style={styles.disc} />
            <Column flex={1} gap="sm">
              <View style={styles.bar} />
              <View style={[styles.bar, styles.shortBar]} />
            </Column>
          </Row>
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  rows: { gap: spacing.xl },
  disc: { width: 40, height: 40, borderRadius: radius.round, backgroundColor: colors.skeleton },
  bar: { width: '80%', height: 12, borderRadius: radius.small, backgroundColor: colors.skeleton },
  shortBar: { width: '45%' },
}));
