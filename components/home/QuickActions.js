import { useNavigation } from '@react-navigation/native';
import { useOpenScanner } from '../../hooks/useOpenScanner.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Column, Row } from '../common/Layout.js';

const ENTRY_BUTTONS = [
  { type: 'income', icon: 'add-circle', variant: 'success' },
  { type: 'expense', icon: 'remove-circle', variant: 'danger' },
];

export function QuickActions() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const openScanner = useOpenScanner();
  return (
    <Column gap="sm">
      <Button icon="qr-code" label={t('home.scanReceipt')} onPress={openScanner} />
      <Row gap="sm" align="stretch">
        {ENTRY_BUTTONS.map(({ type, ...buttonProps }) => (
          <Button
            key={type}
            flex={1}
            label={t(`transactions.new.${type}`)}
            onPress={() => navigation.navigate('TransactionEditor', { type })}
            testID={`home-add-${type}`}
            {...buttonProps}
          />
        ))}
      </Row>
    </Column>
  );
}
