import { useServices } from '../../contexts/ServicesContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { ErrorNotice } from '../common/Notice.js';

/** A first sign-in creates no Profile, so the 18+ confirmation follows it. */
export function GoogleSignInButton() {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const action = useAsyncAction(() => sessionManager.signIn((auth) => auth.signInWithGoogle()));
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button
        variant="neutral"
        icon="logo-google"
        label={t('account.continueWithGoogle')}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </>
  );
}
