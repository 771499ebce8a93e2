import { useNavigation } from '@react-navigation/native';
import { toCalendarDate } from '@sobrou/domain/dates';
import { lightFormat } from 'date-fns/lightFormat';
import { useDiscardReceipt } from '../../hooks/useDiscardReceipt.js';
import { usePendingStatus } from '../../hooks/usePendingStatus.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { ListRow } from '../cards/ListRow.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';

const ACTION_LABEL_KEYS = { ready: 'receipts.pending.review', captcha: 'receipts.portal.open' };

export function PendingReceiptRow({ pending }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  const discardReceipt = useDiscardReceipt();
  const { statusKey, icon, tone } = usePendingStatus(pending);
  const { accessKey, status, storeName, scannedAt, totalCents, hasTotalOnlyExpense } = pending;
  const statusText = t(`receipts.status.${statusKey}.title`);
  return (
    <Column gap="none" testID="pending-receipt">
      <ListRow
        icon={icon}
        tone={tone}
        title={
          storeName ??
          t('receipts.pending.unnamed', {
            date: formatDate(toCalendarDate(scannedAt)),
            time: lightFormat(scannedAt, 'HH:mm'),
          })
        }
        subtitle={hasTotalOnlyExpense ? `${statusText} · ${t('receipts.totalOnly.recorded')}` : statusText}
        trailing={totalCents === null ? null : <Money cents={totalCents} />}
        onPress={() => navigation.navigate('ReceiptPreview', { accessKey })}
      />
      <Row gap="sm" align="stretch" style={styles.actions}>
        <Button variant="neutral" label={t('common.discard')} onPress={() => discardReceipt(accessKey)} />
        {status === 'failed' ? null : (
          <Button
            flex={1}
            variant={status === 'ready' ? 'success' : 'tinted'}
            label={t(ACTION_LABEL_KEYS[statusKey] ?? 'common.retry')}
            onPress={() => navigation.navigate('ReceiptPreview', { accessKey, shouldFetch: true })}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ actions: { paddingBottom: spacing.sm } }));
