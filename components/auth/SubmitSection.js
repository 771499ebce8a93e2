import { Button } from '../buttons/Button.js';
import { ErrorNotice } from '../common/Notice.js';

/** A form's submit button, with the progress and error of `action` (a `useAsyncAction` result). */
export function SubmitSection({ label, action, onSubmit }) {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button label={label} isLoading={action.isPending} onPress={onSubmit} testID="submit-button" />
    </>
  );
}
