import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ACCENT_COLORS } from '../../utils/theme.js';
import { Touchable } from '../buttons/Touchable.js';
import { IconDisc } from '../common/IconDisc.js';
import { Row } from '../common/Layout.js';
import { Field } from './Field.js';

function DiscPicker({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            style={[styles.option, option.value === value && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <IconDisc icon={option.icon} color={option.color} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

export function ColorPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(ACCENT_COLORS).map(([name, color]) => ({
    value: color,
    color,
    label: t(`appearance.colors.${name}`),
    icon: color === value ? 'checkmark' : undefined,
  }));
  return <DiscPicker label={t('appearance.color')} options={options} value={value} onChange={onChange} />;
}

export function IconPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(t('appearance.icons')).map(([icon, label]) => ({
    value: icon,
    icon,
    label,
  }));
  return <DiscPicker label={t('appearance.icon')} options={options} value={value} onChange={onChange} />;
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  option: { padding: 2, borderWidth: 2, borderRadius: radius.round, borderColor: colors.transparent },
  selected: { borderColor: colors.text },
}));
