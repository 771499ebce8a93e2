import { useTranslation } from '../../hooks/useTranslation.js';
import { Dialog } from './Dialog.js';

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="create"
      tone="warning"
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      actions={[{ label: t('common.discard'), variant: 'danger', onPress: onDiscard }]}
      closeLabel={t('common.unsaved.keepEditing')}
      onClose={onClose}
    />
  );
}
