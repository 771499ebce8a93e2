import { COLLECTIONS } from '@sobrou/domain/collections';
import { useForm } from 'react-hook-form';
import { AdultConfirmationFormField, DisplayNameFormField } from '../components/auth/AuthFields.js';
import { BrandScreen } from '../components/auth/BrandScreen.js';
import { SubmitSection } from '../components/auth/SubmitSection.js';
import { Button } from '../components/buttons/Button.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSession } from '../contexts/SessionContext.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The 18+ confirmation of a signed-in account that has no Profile yet. */
export default function ProfileSetupScreen() {
  const { t, language } = useTranslation();
  const { sessionManager } = useServices();
  const { account, callFunction, syncEngine } = useSession();
  const suggestedName = (account.displayName ?? '').slice(
    0,
    COLLECTIONS.profile.fields.displayName.maxLength,
  );
  const form = useForm({ defaultValues: { displayName: suggestedName, isAdult: false } });
  const action = useAsyncAction(async ({ displayName, isAdult }) => {
    await callFunction('createProfile', { displayName: displayName.trim(), language, isAdult });
    await syncEngine.synchronizeData();
  });
  return (
    <BrandScreen
      title={t('auth.profileSetup.title')}
      subtitle={t('auth.profileSetup.subtitle')}
      secondaryAction={<Button variant="text" label={t('auth.signOut')} onPress={sessionManager.signOut} />}
    >
      <DisplayNameFormField control={form.control} />
      <AdultConfirmationFormField control={form.control} />
      <SubmitSection
        label={t('auth.profileSetup.submit')}
        action={action}
        onSubmit={form.handleSubmit(action.run)}
      />
    </BrandScreen>
  );
}
