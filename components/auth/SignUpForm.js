import { useServices } from '../../contexts/ServicesContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { FormField } from '../inputs/FormField.js';
import { PasswordField } from '../inputs/PasswordField.js';
import { AdultConfirmationFormField, DisplayNameFormField, EmailFormField } from './AuthFields.js';
import { SubmitSection } from './SubmitSection.js';

const MIN_PASSWORD_LENGTH = 8;

export function SignUpForm({ form }) {
  const { t, language } = useTranslation();
  const { sessionManager } = useServices();
  const action = useAsyncAction(({ displayName, email, newPassword, isAdult }) =>
    sessionManager.signIn((auth) => auth.signUpWithPassword(email.trim(), newPassword), {
      displayName: displayName.trim(),
      language,
      isAdult,
    }),
  );
  const lengthMessage = t('auth.passwordLength', { minLength: MIN_PASSWORD_LENGTH });
  return (
    <>
      <DisplayNameFormField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailFormField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        component={PasswordField}
        control={form.control}
        name="newPassword"
        rules={{ validate: (password) => password.length >= MIN_PASSWORD_LENGTH || lengthMessage }}
        hint={lengthMessage}
        autoComplete="new-password"
        testID="password-input"
      />
      <AdultConfirmationFormField control={form.control} />
      <SubmitSection
        label={t('auth.signUp.submit')}
        action={action}
        onSubmit={form.handleSubmit(action.run)}
      />
    </>
  );
}
