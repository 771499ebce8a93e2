import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { useDreamUpdate } from './useDreamUpdate.js';

export function PinButton({ dream: { id, isPinned } }) {
  const { t } = useTranslation();
  const applyPatch = useDreamUpdate(id);
  const { action, result } = t(isPinned ? 'dreams.unpin' : 'dreams.pin');
  return (
    <IconOnlyButton
      icon={isPinned ? 'star' : 'star-outline'}
      tone={isPinned ? 'warning' : 'textSecondary'}
      label={action}
      onPress={() => applyPatch({ isPinned: !isPinned }, result)}
    />
  );
}

export function ArchiveButton({ dream: { id, isArchived } }) {
  const { t } = useTranslation();
  const applyPatch = useDreamUpdate(id);
  const { action, result } = t(isArchived ? 'dreams.restore' : 'dreams.archive');
  return (
    <Button
      variant={isArchived ? 'tinted' : 'neutral'}
      icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
      label={action}
      onPress={() => applyPatch({ isArchived: !isArchived }, result)}
    />
  );
}
