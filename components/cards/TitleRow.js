import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyleHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';

// Fits a word as long as "Supermercados" at a font scale of 1.
const MIN_TITLE_WIDTH = 110;

/** `title` above `subtitle`, with `trailing` beside them, or below them when it would break their words. */
export function TitleRow({ title, titleVariant, titleColor, subtitle, trailing }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText variant={titleVariant} color={titleColor} style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { fontWeight: '600' },
}));
