import { useNavigation } from '@react-navigation/native';
import { isOccurrence } from '@sobrou/domain/transactions/series';
import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval.js';
import { recurrenceRuleQuery, remainingInstallmentsQuery } from '../../services/repositories/series.js';
import { stopRecurrence } from '../../services/repositories/transactions.js';
import { Button } from '../buttons/Button.js';
import { ErrorNotice, Notice } from '../common/Notice.js';
import { PayoffSheet } from './PayoffSheet.js';

function RecurrenceSummary({ seriesId }) {
  const navigation = useNavigation();
  const { store } = useSession();
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const removeWithUndo = useUndoableRemoval();
  const cancellation = useAsyncAction(async () => {
    await removeWithUndo(t('transactions.series.stopped'), (undoToken) =>
      stopRecurrence(store, seriesId, { today, undoToken }),
    );
    navigation.goBack();
  });
  const { data: rule } = useLiveQuery(recurrenceRuleQuery, { seriesId });
  if (!rule) return null;
  const message = t(rule.endDate ? 'transactions.series.repeatsUntil' : 'transactions.series.repeats', {
    frequency: t(`transactions.schedule.frequencies.${rule.frequency}`),
    date: rule.endDate && formatDate(rule.endDate),
  });
  return (
    <>
      <Notice icon="repeat" message={message} />
      <ErrorNotice error={cancellation.error} />
      {rule.endDate && rule.endDate <= today ? null : (
        <Button
          variant="tinted"
          icon="stop-circle-outline"
          label={t('transactions.series.stop')}
          onPress={cancellation.run}
        />
      )}
    </>
  );
}

function InstallmentSummary({ seriesId }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { data: remaining } = useLiveQuery(remainingInstallmentsQuery, { seriesId, today: useToday() });
  const [isPayoffOpen, setIsPayoffOpen] = useState(false);
  const count = remaining?.installments.length;
  if (!count) return null;
  const message = t('transactions.series.remaining', {
    count,
    amount: formatMoney(remaining.totalCents),
    date: formatDate(remaining.installments.at(-1).date),
  });
  return (
    <>
      <Notice icon="card" message={message} />
      <Button
        variant="tinted"
        icon="checkmark-done"
        label={t('transactions.payoff.action', { count })}
        onPress={() => setIsPayoffOpen(true)}
      />
      {isPayoffOpen ? (
        <PayoffSheet
          key={remaining.totalCents}
          {...remaining}
          onPaid={navigation.goBack}
          onClose={() => setIsPayoffOpen(false)}
        />
      ) : null}
    </>
  );
}

/** What remains of the series of `entry`. */
export function SeriesSummary({ entry }) {
  const Summary = isOccurrence(entry) ? RecurrenceSummary : InstallmentSummary;
  return <Summary seriesId={entry.seriesId} />;
}
