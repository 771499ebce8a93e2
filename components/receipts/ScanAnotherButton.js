import { useNavigation } from '@react-navigation/native';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';

export function ScanAnotherButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (useEntitlements().scansLeft === 0) return null;
  return (
    <Button
      variant="text"
      icon="qr-code"
      label={t('receipts.scanAnother')}
      onPress={() => navigation.replace('Scanner')}
    />
  );
}
