import { SERIES_SCOPES } from '@sobrou/domain/transactions/series';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Dialog } from '../modals/Dialog.js';

const APPEARANCE_BY_PURPOSE = {
  save: { icon: 'repeat', tone: 'primary', variant: 'tinted' },
  delete: { icon: 'trash', tone: 'danger', variant: 'danger' },
};

/** Asks which entries of a series to change. `purpose` is `save` or `delete`. */
export function ScopeDialog({ purpose, onSelect, onClose }) {
  const { t } = useTranslation();
  const { icon, tone, variant } = APPEARANCE_BY_PURPOSE[purpose];
  const actions = SERIES_SCOPES.map((scope) => ({
    label: t(`transactions.scope.${scope}`),
    variant,
    onPress: () => onSelect(scope),
  }));
  return (
    <Dialog
      icon={icon}
      tone={tone}
      title={t(`transactions.scope.${purpose}Title`)}
      message={t('transactions.scope.message')}
      actions={actions}
      onClose={onClose}
    />
  );
}
