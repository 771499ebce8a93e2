import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';

const TONES_BY_OUTCOME = {
  granted: 'success',
  already_granted: 'success',
  unconfirmed: 'warning',
  used_by_other_account: 'warning',
  rejected: 'danger',
  store_error: 'danger',
};

export function CheckoutNotice({ operation, outcome }) {
  const { t } = useTranslation();
  const message = t(`plans.${operation}Outcomes.${outcome}`, {
    defaultValue: t('plans.purchaseOutcomes')[outcome],
  });
  return <Notice tone={TONES_BY_OUTCOME[outcome]} message={message} testID="checkout-notice" />;
}
