import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion.js';

/**
 * Hides an inactive screen but keeps its layout. react-native-screens would set `display: none`, under which
 * FlashList measures every row as zero, renders them all and loses its scroll position.
 */
function ScreenVisibility({ route, navigation, children }) {
  const isActive = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const isAnimated = !useReducedMotion() && navigation.getState().type === 'stack';
  const inactiveStyle = [styles.hidden, isAnimated && styles.afterTransition];
  return <View style={[styles.screen, !isActive && inactiveStyle]}>{children}</View>;
}

export const renderScreenLayout = (layoutProps) => <ScreenVisibility {...layoutProps} />;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' },
  afterTransition: { transitionProperty: 'visibility', transitionDelay: '500ms' },
});
