import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';

const STRIP_PADDING = 6;

/** While offline, shows a strip that pushes `children` down and takes over their top inset. */
export function OfflineFrame({ isSignedIn, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(() => (isOnline ? insets : { ...insets, top: 0 }), [insets, isOnline]);
  const isTextLarge = useIsTextLarge();
  const message = t(isSignedIn && !isTextLarge ? 'sync.offline' : 'sync.offlineShort');
  useAnnouncement(!isOnline && message);
  return (
    <>
      {isOnline ? null : (
        <Row
          gap="sm"
          justify="center"
          role="status"
          aria-live="polite"
          testID="offline-banner"
          style={[styles.strip, { paddingTop: insets.top + STRIP_PADDING }]}
        >
          <Icon name="cloud-offline" size={16} color="onOffline" />
          <AppText variant="small" color="onOffline" maxFontSizeMultiplier={1.3}>
            {message}
          </AppText>
        </Row>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { padding: STRIP_PADDING, backgroundColor: colors.offline },
}));
