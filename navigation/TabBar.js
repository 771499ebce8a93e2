import { View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable.js';
import { AppText } from '../components/common/AppText.js';
import { Icon } from '../components/common/Icon.js';
import { RefusedWritesNotice } from '../components/sync/RefusedWritesNotice.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { createStyleHook } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { TAB_ROUTES } from './routes.js';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useIsKeyboardVisible()) return <View style={{ height: insets.bottom }} />;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <RefusedWritesNotice />
      <View role="tablist" style={styles.tabs}>
        {TAB_ROUTES.map(({ name, icon }, tabIndex) => {
          const isSelected = state.index === tabIndex;
          const color = isSelected ? 'primary' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              testID={`tab-${name}`}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadow }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card, ...shadow.upward },
  tabs: { flexDirection: 'row', minHeight: 60 },
  tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2 },
  label: { fontWeight: '600' },
}));
