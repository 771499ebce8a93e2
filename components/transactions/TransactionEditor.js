import { useWatch } from 'react-hook-form';
import { useTransactionEditor } from '../../hooks/useTransactionEditor.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice } from '../common/Notice.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { DiscardDialog } from '../modals/DiscardDialog.js';
import { EntryFields } from './EntryFields.js';
import { ScopeDialog } from './ScopeDialog.js';

function EditorHeader({ entry, type }) {
  const { t } = useTranslation();
  if (!entry) return <ScreenHeader title={t(`transactions.new.${type}`)} />;
  if (entry.isOpeningBalance) return <ScreenHeader title={t('transactions.openingBalance.title')} />;
  const seriesLabel = entry.installmentCount
    ? t('transactions.schedule.installment', {
        number: entry.installmentNumber,
        total: entry.installmentCount,
      })
    : t('transactions.recurring');
  return (
    <ScreenHeader
      title={entry.storeName ?? t(`transactions.edit.${type}`)}
      subtitle={entry.seriesId && seriesLabel}
    />
  );
}

/** Edits `entry` or, when it is null, creates entries, starting with `initialType`. */
export function TransactionEditor({ entry, categories, initialType }) {
  const { t } = useTranslation();
  const { form, ...editor } = useTransactionEditor({ entry, categories, type: initialType });
  const [entryId, type] = useWatch({ control: form.control, name: ['id', 'type'] });
  const footer = (
    <>
      <ErrorNotice error={editor.error} />
      <Row gap="sm" align="stretch">
        {entry ? (
          <Button
            flex={1}
            variant="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={editor.deleteEntry}
            testID="entry-delete"
          />
        ) : (
          <Button
            flex={1.2}
            variant="tinted"
            label={t('transactions.saveAndAdd')}
            onPress={editor.saveAndAddEntry}
          />
        )}
        <Button
          flex={1}
          icon="checkmark"
          label={t('common.save')}
          onPress={editor.saveEntry}
          testID="entry-save"
        />
      </Row>
    </>
  );
  return (
    <Screen header={<EditorHeader entry={entry} type={type} />} footer={footer} testID="transaction-editor">
      <EntryFields key={entryId} form={form} entry={entry} categories={categories} />
      {editor.scopePrompt ? <ScopeDialog {...editor.scopePrompt} /> : null}
      {editor.discardPrompt ? <DiscardDialog {...editor.discardPrompt} /> : null}
    </Screen>
  );
}
