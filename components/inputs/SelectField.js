import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStyleHook, useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Sheet } from '../modals/Sheet.js';

function SelectedOption({ options, value, isFocused }) {
  const styles = useStyles();
  const isDefault = value === options[0].value;
  const color = isDefault ? 'textSecondary' : 'onBrand';
  return (
    <Row
      gap="xs"
      justify="space-between"
      style={[styles.pill, !isDefault && styles.active, isFocused && styles.focused]}
    >
      <AppText variant="label" color={color}>
        {options.find((option) => option.value === value)?.label}
      </AppText>
      <Icon name="chevron-down" size={16} color={color} />
    </Row>
  );
}

function OptionPicker({ label, options, value, onChange, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      {...pickerProps}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/** The iOS picker is an inline wheel, so it opens in a sheet. */
function WheelSelectField(fieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Touchable accessibilityHint={fieldProps.label} onPress={() => setIsOpen(true)}>
        <SelectedOption {...fieldProps} />
      </Touchable>
      {isOpen ? (
        <Sheet
          title={fieldProps.label}
          footer={<Button label={t('common.confirm')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <OptionPicker itemStyle={{ color: colors.text }} {...fieldProps} />
        </Sheet>
      ) : null}
    </>
  );
}

/** The picker opens its own menu. It lies transparently over the pill, whose label can wrap. */
function MenuSelectField(fieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <>
      <View aria-hidden>
        <SelectedOption isFocused={isFocused} {...fieldProps} />
      </View>
      <OptionPicker
        style={[StyleSheet.absoluteFill, styles.picker]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...fieldProps}
      />
    </>
  );
}

/** A pill that opens the platform's picker. `options` are `{ value, label }` of strings, the default first. */
export function SelectField(fieldProps) {
  const styles = useStyles();
  const PlatformField = Platform.OS === 'ios' ? WheelSelectField : MenuSelectField;
  return (
    <View style={styles.field}>
      <PlatformField {...fieldProps} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, touchTarget }) => ({
  field: { flexGrow: 1, maxWidth: '100%' },
  pill: {
    minHeight: touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderRadius: radius.round,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.brand, backgroundColor: colors.brand },
  focused: { borderColor: colors.text },
  // TalkBack skips a view whose opacity is 0.
  picker: { width: '100%', height: '100%', opacity: Platform.OS === 'android' ? 0.01 : 0 },
}));
