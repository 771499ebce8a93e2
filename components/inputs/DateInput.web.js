import { useTheme } from '../../hooks/useTheme.js';
import { Row } from '../common/Layout.js';
import { DateValue } from './DateValue.js';

const FRAME_STYLE = { minHeight: 48 };
const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};
// These keys would edit the input's invisible day, month and year segments.
const EDITING_KEY_PATTERN = /^(\d| |Enter|Backspace|Delete|Arrow\w+)$/;

function openPicker(event) {
  event.preventDefault();
  event.currentTarget.showPicker();
}

/** A date input prints its value in the browser's locale, so it lies transparently over the app's own text. */
export function DateInput({ label, value, minDate, maxDate, onChange, onFocusChange, testID }) {
  const { isDark } = useTheme();
  return (
    <Row flex={1} style={FRAME_STYLE}>
      <DateValue value={value} />
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        style={{ ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
        min={minDate}
        max={maxDate}
        value={value ?? ''}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        onClick={openPicker}
        onKeyDown={(event) => EDITING_KEY_PATTERN.test(event.key) && openPicker(event)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
    </Row>
  );
}
