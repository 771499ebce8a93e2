import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSession } from '../../contexts/SessionContext.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { unsyncedWorkQuery } from '../../services/repositories/unsyncedWork.js';
import { ErrorNotice, Notice } from '../common/Notice.js';
import { Dialog } from '../modals/Dialog.js';

export function SignOutDialog({ onClose }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { syncEngine } = useSession();
  const { data: counts, error, isLoading } = useLiveQuery(unsyncedWorkQuery);
  const warnings = Object.entries(counts ?? {}).filter(([, count]) => count > 0);

  useEffect(() => {
    // After a failed push the edits stay queued, and their warning stays on screen.
    syncEngine.flush({ includeHeld: true }).catch(() => {});
  }, [syncEngine]);

  const label = t(warnings.length > 0 ? 'account.signOut.confirmLoss' : 'auth.signOut');
  return (
    <Dialog
      icon="log-out-outline"
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      actions={[
        {
          variant: 'danger',
          label,
          disabled: isLoading,
          onPress: sessionManager.signOut,
          testID: 'confirm-sign-out',
        },
      ]}
      onClose={onClose}
    >
      <ErrorNotice error={error} />
      {warnings.map(([countName, count]) => (
        <Notice key={countName} tone="warning" message={t(`account.signOut.${countName}`, { count })} />
      ))}
    </Dialog>
  );
}
