import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { recentReceiptsQuery } from '../../services/repositories/listSources.js';
import { createList, createListFromReceipt } from '../../services/repositories/shoppingLists.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { Row } from '../common/Layout.js';
import { Chip } from '../inputs/Chip.js';
import { Field } from '../inputs/Field.js';
import { FormSheet } from '../modals/FormSheet.js';
import { ListNameField } from './ListNameField.js';

const RECEIPT_COUNT = 10;

export function NewListSheet({ onCreated, onClose }) {
  const { store } = useSession();
  const { t, formatDate, describeError } = useTranslation();
  const form = useForm({ defaultValues: { name: '' } });
  const { data: receipts = [] } = useLiveQuery(recentReceiptsQuery, { limit: RECEIPT_COUNT });
  const receiptCopy = useAsyncAction(async (receiptId) => {
    onCreated(await createListFromReceipt(store, receiptId, form.getValues('name').trim()));
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={t('shopping.newList')}
      submitLabel={t('shopping.create')}
      onSubmit={async ({ name }) => onCreated(await createList(store, name))}
      onClose={onClose}
    >
      <ListNameField control={form.control} />
      <Row wrap gap="sm">
        {t('shopping.suggestedNames').map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => form.setValue('name', name, { shouldValidate: true })}
          />
        ))}
      </Row>
      {receipts.length > 0 ? (
        <Field
          label={t('shopping.fromReceipt.heading')}
          error={receiptCopy.error && describeError(receiptCopy.error)}
        >
          <RowGroup>
            {receipts.map(({ id, storeName, date, itemCount }) => (
              <ListRow
                key={id}
                icon="receipt"
                title={storeName}
                subtitle={[formatDate(date), t('common.itemCount', { count: itemCount })].join(' · ')}
                onPress={() => receiptCopy.run(id)}
              />
            ))}
          </RowGroup>
        </Field>
      ) : null}
    </FormSheet>
  );
}
