import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { useTheme } from '../hooks/useTheme.js';
import { createNavigationTheme } from '../utils/libraryThemes.js';
import { BACKGROUND_TASKS, STACK_ROUTES } from './routes.js';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator.js';

const Stack = createStackNavigator();

export const navigationRef = createNavigationContainerRef();

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    // By default the swipe-back gesture is off whenever the animation is.
    gestureEnabled: Platform.OS === 'ios',
    // A card of bounded height lets FlashList virtualize its rows on web.
    cardStyle: { flex: 1 },
    // On web, `renderScreenLayout` hides the previous screen.
    detachPreviousScreen: Platform.OS !== 'web',
  };
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_ROUTES).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      {BACKGROUND_TASKS.map((Task, taskIndex) => (
        <Task key={taskIndex} />
      ))}
    </NavigationContainer>
  );
}
