import { View } from 'react-native';
import { Logo } from '../components/common/Logo.js';
import { createStyleHook } from '../hooks/useTheme.js';

/** Continues the native splash image while the local database opens. */
export default function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen} testID="launch-screen">
      <Logo size={120} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand },
}));
