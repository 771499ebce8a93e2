import { useTheme } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';

function Tag({ label, icon, tone = 'warning' }) {
  const { colors, radius, spacing } = useTheme();
  const style = {
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <Row gap="xs" style={style}>
      <Icon name={icon} size={13} color={tone} />
      <AppText variant="caption" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

/** Shows each truthy `{ label, icon, tone? }` of `tags`, and takes no space without one. */
export function TagRow({ tags }) {
  const visibleTags = tags.filter(Boolean);
  if (visibleTags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {visibleTags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
