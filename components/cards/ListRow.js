import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStyleHook } from '../../hooks/useTheme.js';
import { Touchable } from '../buttons/Touchable.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';
import { TitleRow } from './TitleRow.js';

/** `icon`, `tone` and `color` configure the leading disc. A pressable row without `trailing` shows a chevron. */
export function ListRow({ icon, tone, color, title, subtitle, trailing = null, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = containerProps.onPress && trailing === null;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconDisc icon={icon} tone={tone} color={color} /> : null}
      <TitleRow title={title} subtitle={subtitle} trailing={trailing} />
      {hasChevron ? <Icon name="chevron-forward" /> : null}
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
}));
