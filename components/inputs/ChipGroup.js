import { Row } from '../common/Layout.js';
import { Chip } from './Chip.js';
import { Field } from './Field.js';

const SEGMENT_STYLE = { flexGrow: 1 };

/** A single choice among `options` (`{ value, label, icon? }`). `isSegmented` pills fill the row. */
export function ChipGroup({
  label,
  isLabelHidden,
  error,
  hint,
  options,
  value,
  onChange,
  isSegmented,
  children,
}) {
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint}>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            style={isSegmented && SEGMENT_STYLE}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </Row>
    </Field>
  );
}
