import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';

const FIGURE_STYLE = { flexGrow: 1 };

/** A captioned value in a wrapping row. */
export function Figure({ label, children }) {
  return (
    <Column gap="none" style={FIGURE_STYLE}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
    </Column>
  );
}
