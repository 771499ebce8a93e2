import { Button } from '../buttons/Button.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { Card } from './Card.js';

// `accessory` moves to the next line only when it would leave the title less than this.
const TITLE_STYLE = { flexGrow: 1, flexBasis: '45%' };

/** A titled card. `accessory` sits beside the title; `action` holds the props of a closing tinted button. */
export function SectionCard({ title, accessory, action, testID, children }) {
  return (
    <Card testID={testID}>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="title" style={TITLE_STYLE}>
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
      {action ? <Button variant="tinted" {...action} /> : null}
    </Card>
  );
}
