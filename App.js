import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ClockProvider } from './components/common/ClockProvider.js';
import { ErrorBoundary } from './components/common/ErrorBoundary.js';
import { KeyboardFrame } from './components/common/KeyboardFrame.js';
import { ServicesContext } from './contexts/ServicesContext.js';
import { ThemeContext } from './hooks/useTheme.js';
import { SessionRouter } from './navigation/SessionRouter.js';
import RecoveryScreen from './screens/RecoveryScreen.js';
import { createSessionManager } from './services/session/sessionManager.js';
import { createPaperTheme } from './utils/libraryThemes.js';
import { THEMES } from './utils/theme.js';

/** Returns the root component for `entryServices`, and starts restoring the session before the first render. */
export function createApp(entryServices) {
  const services = { ...entryServices, sessionManager: createSessionManager(entryServices) };
  services.sessionManager.restore();

  return function App() {
    const theme = THEMES[useColorScheme()] ?? THEMES.light;
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
    return (
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <PaperThemeProvider theme={paperTheme}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="light" />
              <KeyboardFrame backgroundColor={theme.colors.page}>
                <ErrorBoundary fallback={RecoveryScreen}>
                  <ClockProvider>
                    <SessionRouter />
                  </ClockProvider>
                </ErrorBoundary>
              </KeyboardFrame>
            </SafeAreaProvider>
          </PaperThemeProvider>
        </ThemeContext>
      </ServicesContext>
    );
  };
}
