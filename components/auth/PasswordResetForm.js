import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';
import { EmailFormField } from './AuthFields.js';
import { SubmitSection } from './SubmitSection.js';

export function PasswordResetForm({ form }) {
  const { t, language } = useTranslation();
  const { sessionManager } = useServices();
  const [isSent, setIsSent] = useState(false);
  const action = useAsyncAction(async ({ email }) => {
    setIsSent(false);
    const { auth } = await sessionManager.loadBackend();
    await auth.sendPasswordReset(email.trim(), language);
    setIsSent(true);
  });
  const submitForm = form.handleSubmit(action.run);
  return (
    <>
      <EmailFormField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
      {isSent ? <Notice tone="success" message={t('auth.passwordReset.sent')} /> : null}
      <SubmitSection label={t('auth.passwordReset.submit')} action={action} onSubmit={submitForm} />
    </>
  );
}
