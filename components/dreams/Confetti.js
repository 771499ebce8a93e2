import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ACCENT_COLORS } from '../../utils/theme.js';

const DURATION_MS = 3600;
const COLORS = Object.values(ACCENT_COLORS);
// Positions are fractions of the window. Every piece starts above it and ends below it.
const PIECES = Array.from({ length: 54 }, (_, index) => ({
  color: COLORS[index % COLORS.length],
  startX: Math.random(),
  driftX: (Math.random() - 0.5) * 0.4,
  startY: -0.05 - Math.random() * 0.7,
  endY: 1.1 + Math.random() * 0.8,
  rotationDegrees: Math.round((Math.random() - 0.5) * 1800),
}));

export function Confetti() {
  const { width, height } = useWindowDimensions();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const interpolateRange = (...outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECES.map(({ color, startX, driftX, startY, endY, rotationDegrees }, index) => {
        const transform = [
          { translateX: interpolateRange(startX * width, (startX + driftX) * width) },
          { translateY: interpolateRange(startY * height, endY * height) },
          { rotate: interpolateRange('0deg', `${rotationDegrees}deg`) },
        ];
        return <Animated.View key={index} style={[styles.piece, { backgroundColor: color, transform }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
