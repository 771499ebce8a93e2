import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStyleHook } from '../../hooks/useTheme.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';

/** `icon`, `tone` and `color` configure the leading disc. A pressable row without `trailing` shows a chevron. */
export function ListRow({ icon, tone, color, title, subtitle, trailing, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconDisc icon={icon} tone={tone} color={color} /> : null}
      <View style={styles.texts}>
        <AppText style={styles.title}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (containerProps.onPress ? <Icon name="chevron-forward" /> : null)}
    </Container>
  );
}

/** Stacks its children with a divider between them. */
export function RowGroup({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider bold /> : null}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '600' },
}));
