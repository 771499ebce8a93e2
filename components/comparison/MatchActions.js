import { MAX_LABEL_LENGTH } from '@sobrou/domain/lists/listItems';
import { createGenericLabel } from '@sobrou/domain/products/genericLabel';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createExclusionPatch, createPinPatch } from '../../services/prices/comparisons.js';
import { updateListItems } from '../../services/repositories/shoppingLists.js';
import { Button } from '../buttons/Button.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice } from '../common/Notice.js';

const BUTTON_STYLE = { flexGrow: 1, flexShrink: 1 };

/** Edits which products may price the ListItem `item`. `line` is omitted where it has no price. */
export function MatchActions({ item, line }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const update = useAsyncAction((patch) => updateListItems(store, item.id, patch));
  const exclusionCount = item.excludedProductIds.length;
  const genericLabel = line ? null : createGenericLabel(item.label);
  const canGeneralize = genericLabel?.length <= MAX_LABEL_LENGTH;
  const actions = [
    canGeneralize && {
      name: 'generalize',
      icon: 'swap-horizontal',
      patch: { ...createPinPatch(null), label: genericLabel },
    },
    line && item.productId !== line.productId && { name: 'pin', icon: 'pin', patch: createPinPatch(line) },
    item.productId && !canGeneralize && { name: 'unpin', icon: 'pin-outline', patch: createPinPatch(null) },
    line && {
      name: 'exclude',
      icon: 'close-circle-outline',
      variant: 'danger',
      patch: createExclusionPatch(item, line),
    },
    exclusionCount > 0 && {
      name: 'restore',
      icon: 'arrow-undo',
      variant: 'neutral',
      patch: { excludedProductIds: [] },
    },
  ].filter(Boolean);
  if (actions.length === 0) return null;
  return (
    <>
      <Row wrap gap="sm">
        {actions.map(({ name, icon, variant = 'tinted', patch }) => (
          <Button
            key={name}
            icon={icon}
            variant={variant}
            label={t(`comparison.line.${name}`, { count: exclusionCount, label: genericLabel })}
            style={BUTTON_STYLE}
            onPress={() => update.run(patch)}
          />
        ))}
      </Row>
      <ErrorNotice error={update.error} />
    </>
  );
}
