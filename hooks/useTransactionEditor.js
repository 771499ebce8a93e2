import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../contexts/SessionContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { pickChangedFields } from '../services/database/tables.js';
import {
  createTransaction,
  deleteTransaction,
  updateTransaction,
} from '../services/repositories/transactions.js';
import { getDefaultCategoryId, toEntryFields, toFormValues, toSchedule } from '../utils/entryForm.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useToday } from './useToday.js';
import { useTranslation } from './useTranslation.js';
import { useUndoableRemoval } from './useUndoableRemoval.js';

/** The form and the actions that edit `entry` or, when it is null, create an entry of `type`. */
export function useTransactionEditor({ entry, type, categories }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const removeWithUndo = useUndoableRemoval();
  // Each blank form has its own id, so that submitting it twice creates one entry.
  const [savedFormIds] = useState(() => new Set());
  const createBlankValues = ({ type, date }) =>
    toFormValues({ id: store.generateId(), type, date, categoryId: getDefaultCategoryId(categories, type) });
  const [defaultValues] = useState(() =>
    entry ? toFormValues(entry) : createBlankValues({ type, date: today }),
  );
  const form = useForm({ defaultValues });
  const { isLeaving, leaveScreen, discardPrompt } = useLeaveGuard(form.formState.isDirty);
  const action = useAsyncAction((operation) => isLeaving() || operation(), { isInstant: true });
  const [scopePrompt, setScopePrompt] = useState(null);

  // A blank form can stay open for days, as after "Save and add another", so its date follows today.
  useEffect(() => {
    if (entry || form.formState.isDirty || form.getValues('date') === today) return;
    form.resetField('date', { defaultValue: today });
  }, [entry, form, today]);

  /** Runs `operation(scope)`, after asking for the scope when the entry belongs to a series. */
  function runWithScope(purpose, operation) {
    const onClose = () => setScopePrompt(null);
    function onSelect(scope) {
      onClose();
      action.run(() => operation(scope));
    }
    if (entry.seriesId) setScopePrompt({ purpose, onSelect, onClose });
    else onSelect('single');
  }

  async function createEntry(values, onCreated) {
    if (savedFormIds.has(values.id)) return;
    await createTransaction(store, toEntryFields(values), { schedule: toSchedule(values), today });
    savedFormIds.add(values.id);
    showSnackbar(t(`transactions.saved.${values.type}`));
    onCreated(values);
  }

  function submitChanges(values) {
    const patch = pickChangedFields(toEntryFields(defaultValues), toEntryFields(values));
    const schedule = toSchedule(values);
    if (!schedule && Object.keys(patch).length === 0) return leaveScreen();
    return runWithScope('save', async (scope) => {
      await updateTransaction(store, entry.id, patch, { scope, schedule, today });
      showSnackbar(t('transactions.updated'));
      leaveScreen();
    });
  }

  async function deleteEntries(scope) {
    const message = t(scope === 'single' ? 'transactions.deleted' : 'transactions.deletedSeveral');
    await removeWithUndo(message, (undoToken) => deleteTransaction(store, entry.id, { scope, undoToken }));
    leaveScreen();
  }

  const submitNewEntry = (onCreated) => (values) => action.run(() => createEntry(values, onCreated));
  return {
    form,
    error: action.error,
    scopePrompt,
    discardPrompt,
    saveEntry: form.handleSubmit(entry ? submitChanges : submitNewEntry(leaveScreen)),
    saveAndAddEntry: form.handleSubmit(submitNewEntry((values) => form.reset(createBlankValues(values)))),
    deleteEntry: () => runWithScope('delete', deleteEntries),
  };
}
