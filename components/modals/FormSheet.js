import { useFormState } from 'react-hook-form';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice } from '../common/Notice.js';
import { Sheet } from './Sheet.js';

/**
 * A sheet editor for a react-hook-form `form`. It closes once the local write `onSubmit(values)` or
 * `onDelete()` resolves; a rejection is shown and the form keeps its values.
 */
export function FormSheet({ form, submitLabel, onSubmit, onDelete, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const action = useAsyncAction(
    async (operation) => {
      await operation();
      onClose();
    },
    { isInstant: true },
  );
  const submitForm = form.handleSubmit((values) => action.run(() => onSubmit(values)));
  const footer = (
    <>
      <ErrorNotice error={action.error} />
      <Row align="stretch">
        {onDelete ? (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => action.run(onDelete)}
          />
        ) : null}
        <Button flex={1} label={submitLabel ?? t('common.save')} onPress={submitForm} />
      </Row>
    </>
  );
  return <Sheet isDirty={isDirty} footer={footer} onClose={onClose} {...sheetProps} />;
}
