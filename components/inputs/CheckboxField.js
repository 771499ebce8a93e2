import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Field } from './Field.js';

export function CheckboxField({ label, error, hint, value, onChange, testID }) {
  return (
    <Field error={error} hint={hint}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        testID={testID}
      >
        <Row>
          <Icon
            name={value ? 'checkbox' : 'square-outline'}
            size={26}
            color={value ? 'primary' : 'textSecondary'}
          />
          <AppText>{label}</AppText>
        </Row>
      </Touchable>
    </Field>
  );
}
