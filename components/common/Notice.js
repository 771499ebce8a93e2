import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';

const ICON_BY_TONE = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline message. `children` are its actions. */
export function Notice({ tone = 'primary', icon = ICON_BY_TONE[tone], message, testID, children }) {
  const { colors, radius, spacing } = useTheme();
  const style = { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors[`${tone}Tint`] };
  useAnnouncement(tone === 'danger' && message);
  return (
    <Column gap="sm" style={style} testID={testID}>
      <Row role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={icon} size={22} color={tone} />
        <AppText variant="small" color={tone}>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

/** Shows the user-facing description of `error`; renders nothing when there is none. */
export function ErrorNotice({ error }) {
  const { describeError } = useTranslation();
  return error ? <Notice tone="danger" message={describeError(error)} /> : null;
}
