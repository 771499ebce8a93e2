import { useServices } from '../../contexts/ServicesContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { FormField } from '../inputs/FormField.js';
import { PasswordField } from '../inputs/PasswordField.js';
import { EmailFormField } from './AuthFields.js';
import { SubmitSection } from './SubmitSection.js';

export function SignInForm({ form, onForgotPassword }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const action = useAsyncAction(({ email, password }) =>
    sessionManager.signIn((auth) => auth.signInWithPassword(email.trim(), password)),
  );
  const submitForm = form.handleSubmit(action.run);
  return (
    <>
      <EmailFormField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        component={PasswordField}
        control={form.control}
        name="password"
        rules={{ required: t('auth.passwordRequired') }}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        testID="password-input"
      />
      <SubmitSection label={t('auth.signIn.submit')} action={action} onSubmit={submitForm} />
      <Button variant="text" label={t('auth.signIn.forgotPassword')} onPress={onForgotPassword} />
    </>
  );
}
