import { formatMoney } from '@sobrou/domain/money';
import { splitIntoInstallments } from '@sobrou/domain/transactions/installments';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { findInstallmentProblem, toEntryFields, toSchedule } from '../../utils/entryForm.js';
import { Row } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';

const FIELD_NAMES = ['installmentCount', 'firstNumber'];

function InstallmentPreview({ control }) {
  const { t, formatDate } = useTranslation();
  const values = useWatch({ control });
  const fields = toEntryFields(values);
  if (values.scheduleMode !== 'installments' || !fields.amountCents || findInstallmentProblem(values))
    return null;

  const installments = splitIntoInstallments(fields, toSchedule(values));
  const [first, last] = [installments[0], installments.at(-1)].map((installment) =>
    t('transactions.schedule.previewEntry', {
      number: installment.installmentNumber,
      total: installment.installmentCount,
      amount: formatMoney(installment.amountCents),
      date: formatDate(installment.date),
    }),
  );
  const message = installments.length === 1 ? first : t('transactions.schedule.preview', { first, last });
  return <Notice icon="card" message={message} testID="installment-preview" />;
}

export function InstallmentFields({ control }) {
  const { t } = useTranslation();

  function validateField(fieldName, values) {
    const problem = findInstallmentProblem(values);
    return problem?.fieldName !== fieldName || t(`transactions.schedule.${problem.reason}`, problem);
  }

  return (
    <>
      <FormField
        component={ChipGroup}
        control={control}
        name="amountBasis"
        label={t('transactions.schedule.amountBasis')}
        options={Object.entries(t('transactions.schedule.amountBases')).map(([value, label]) => ({
          value,
          label,
        }))}
        isSegmented
      />
      <Row align="flex-start">
        {FIELD_NAMES.map((name) => (
          <FormField
            key={name}
            component={TextField}
            control={control}
            name={name}
            rules={{ validate: (_, values) => validateField(name, values) }}
            label={t(`transactions.schedule.${name}`)}
            inputMode="numeric"
            autoFocus={name === 'installmentCount'}
            selectTextOnFocus
            flex={1}
          />
        ))}
      </Row>
      <InstallmentPreview control={control} />
    </>
  );
}
