import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { BrandScreen } from '../components/auth/BrandScreen.js';
import { GoogleSignInButton } from '../components/auth/GoogleSignInButton.js';
import { PasswordResetForm } from '../components/auth/PasswordResetForm.js';
import { SignInForm } from '../components/auth/SignInForm.js';
import { SignUpForm } from '../components/auth/SignUpForm.js';
import { Button } from '../components/buttons/Button.js';
import { Notice } from '../components/common/Notice.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useTranslation } from '../hooks/useTranslation.js';

const FORM_COMPONENTS = { signIn: SignInForm, signUp: SignUpForm, passwordReset: PasswordResetForm };

function WelcomeForm({ formName, email, signOutReason, onSwitchForm }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { email, password: '', newPassword: '', displayName: '', isAdult: false },
  });
  const Form = FORM_COMPONENTS[formName];
  const switchForm = (nextFormName) =>
    onSwitchForm({ formName: nextFormName, email: form.getValues('email') });
  useBackButton(formName !== 'signIn', () => switchForm('signIn'));
  const switchButton = (
    <Button
      variant="text"
      label={t(`auth.${formName}.switchForm`)}
      onPress={() => switchForm(formName === 'signIn' ? 'signUp' : 'signIn')}
    />
  );
  return (
    <BrandScreen
      title={t(`auth.${formName}.title`)}
      subtitle={t(`auth.${formName}.subtitle`)}
      secondaryAction={switchButton}
    >
      {signOutReason === 'deleted' ? <Notice message={t('account.deletion.done')} /> : null}
      {signOutReason === 'expired' ? <Notice tone="warning" message={t('auth.sessionExpired')} /> : null}
      <Form form={form} onForgotPassword={() => switchForm('passwordReset')} />
      {formName === 'passwordReset' ? null : <GoogleSignInButton />}
    </BrandScreen>
  );
}

export default function WelcomeScreen({ signOutReason }) {
  const [{ formName, email }, setSelection] = useState({ formName: 'signIn', email: '' });
  return (
    <WelcomeForm
      key={formName}
      formName={formName}
      email={email}
      signOutReason={signOutReason}
      onSwitchForm={setSelection}
    />
  );
}
