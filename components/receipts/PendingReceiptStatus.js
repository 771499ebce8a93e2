import { useNavigation } from '@react-navigation/native';
import { parseAccessKey } from '@sobrou/domain/nfce/accessKey';
import { usePendingStatus } from '../../hooks/usePendingStatus.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getFailurePolicy } from '../../services/receipts/failurePolicy.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { EmptyState } from '../common/EmptyState.js';
import { Notice } from '../common/Notice.js';
import { ScanAnotherButton } from './ScanAnotherButton.js';
import { TotalOnlyButton } from './TotalOnlyButton.js';

/** Says why `pending` has no preview yet, and offers each way to continue. */
export function PendingReceiptStatus({ pending, isFetching, onRetry, onDiscard }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { statusKey, icon, tone } = usePendingStatus(pending);
  const { accessKey, nextAttemptAt } = pending;
  const { offersPortal, opensPortal, isFinal } = getFailurePolicy(statusKey);

  const portalAction = {
    label: t('receipts.portal.open'),
    icon: 'globe-outline',
    onPress: () => navigation.navigate('ReceiptPortal', { accessKey }),
  };
  const retryAction = { label: t('common.retry'), icon: 'refresh', isLoading: isFetching, onPress: onRetry };
  const actionsByStatusKey = {
    offline: {
      label: t('receipts.pending.done'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
    },
    no_scans_left: { label: t('common.upgrade.action'), onPress: () => navigation.navigate('Plans') },
  };
  const mainAction = actionsByStatusKey[statusKey] ?? (opensPortal ? portalAction : retryAction);
  const alternativeAction = opensPortal ? retryAction : portalAction;

  return (
    <>
      <Card testID="receipt-status">
        <EmptyState
          icon={icon}
          tone={tone}
          title={t(`receipts.status.${statusKey}.title`)}
          message={t(`receipts.status.${statusKey}.message`)}
        >
          <AppText variant="small" color="textSecondary" align="center">
            {t(
              nextAttemptAt === null || statusKey in actionsByStatusKey
                ? 'receipts.pending.noScanUsed'
                : 'receipts.pending.willRetry',
            )}
          </AppText>
        </EmptyState>
        {parseAccessKey(accessKey).isOffline && !isFinal ? (
          <Notice message={t('receipts.pending.issuedOffline')} />
        ) : null}
        {isFinal ? null : <Button {...mainAction} />}
        {offersPortal && statusKey !== 'captcha' ? <Button variant="tinted" {...alternativeAction} /> : null}
        {statusKey === 'duplicate' ? null : <TotalOnlyButton pending={pending} />}
        <Button variant="neutral" icon="trash-outline" label={t('common.discard')} onPress={onDiscard} />
      </Card>
      <ScanAnotherButton />
    </>
  );
}
