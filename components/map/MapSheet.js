import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { Overlay } from '../modals/Overlay.js';

const SNAP_POINTS = ['68%'];
const COMPACT_SNAP_POINTS = [340];

// The library's own background and handle are announced in English as sliders.
function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function RowDivider() {
  return <Divider bold />;
}

/** A draggable sheet, shown while mounted. With `onBack` it has a back button, and the system's calls it too. */
export function MapSheet({ title, footer, isCompact, onBack, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onBack ?? onClose}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={false}
          // Over-drag adds hidden padding, which a browser scrolls into view when the sheet takes focus.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          snapPoints={isCompact ? COMPACT_SNAP_POINTS : SNAP_POINTS}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          backdropComponent={({ style }) => (
            <View style={style} onStartShouldSetResponder={() => true} onResponderRelease={() => onClose()} />
          )}
          onClose={onClose}
        >
          <Column flex={1} gap="none" style={{ paddingBottom: bottom }} testID="map-sheet">
            <Row gap="sm" style={styles.titleRow}>
              {onBack ? <IconOnlyButton icon="arrow-back" label={t('common.back')} onPress={onBack} /> : null}
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconOnlyButton icon="close" tone="textSecondary" label={t('common.close')} onPress={onClose} />
            </Row>
            {children}
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </Column>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

/** The scrolling content of a `MapSheet`; takes the props of a FlatList. */
export function MapSheetList(listProps) {
  return (
    <BottomSheetFlatList
      tabIndex={0}
      contentContainerStyle={useStyles().list}
      ItemSeparatorComponent={RowDivider}
      {...listProps}
    />
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  titleRow: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  footer: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
