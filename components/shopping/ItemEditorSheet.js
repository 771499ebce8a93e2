import {
  formatQuantityNumber,
  LIST_UNITS,
  MAX_LABEL_LENGTH,
  parseQuantity,
} from '@sobrou/domain/lists/listItems';
import { estimatePieceMass } from '@sobrou/domain/lists/listLine';
import { collapseWhitespace } from '@sobrou/domain/text';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval.js';
import { pickChangedFields } from '../../services/database/tables.js';
import { removeListItems, updateListItems } from '../../services/repositories/shoppingLists.js';
import { CheckboxField } from '../inputs/CheckboxField.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { createRequiredRules, FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';
import { FormSheet } from '../modals/FormSheet.js';
import { QuantityField } from './QuantityField.js';

export function ItemEditorSheet({ item, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const removeWithUndo = useUndoableRemoval();
  // Only edited fields are saved, which keeps another device's edit that arrives while the sheet is open.
  const [originalItem] = useState(item);
  const form = useForm({
    defaultValues: {
      label: item.label,
      quantity: formatQuantityNumber(item.quantity),
      unit: item.unit,
      keepsPin: true,
      keepsExclusions: true,
    },
  });
  const { control } = form;
  const selectedUnit = useWatch({ control, name: 'unit' });
  // A pinned product replaces the label in comparisons, so a new label unpins it.
  const labelRules = {
    ...createRequiredRules(t('shopping.item.labelRequired')),
    onChange: ({ target }) => form.setValue('keepsPin', target.value === item.label),
  };

  function saveItem({ label, quantity, unit, keepsPin, keepsExclusions }) {
    const fields = { label: collapseWhitespace(label), quantity: parseQuantity(quantity), unit };
    return updateListItems(store, item.id, {
      ...pickChangedFields(
        originalItem,
        item.productId && keepsPin ? fields : estimatePieceMass(fields, originalItem),
      ),
      ...(!keepsPin && { productId: null, productRawName: null }),
      ...(!keepsExclusions && { excludedProductIds: [] }),
    });
  }
  const removeItem = () =>
    removeWithUndo(t('shopping.itemsRemoved', { count: 1 }), (undoToken) =>
      removeListItems(store, item.id, undoToken),
    );

  return (
    <FormSheet
      form={form}
      title={t('shopping.item.title')}
      onSubmit={saveItem}
      onDelete={removeItem}
      onClose={onClose}
    >
      <FormField
        component={TextField}
        control={control}
        name="label"
        rules={labelRules}
        label={t('shopping.item.label')}
        hint={item.productRawName && t('shopping.item.rawName', { rawName: item.productRawName })}
        maxLength={MAX_LABEL_LENGTH}
      />
      <FormField
        component={QuantityField}
        control={control}
        name="quantity"
        unit={selectedUnit}
        rules={{ validate: (text) => parseQuantity(text) !== null || t('shopping.item.quantityInvalid') }}
      />
      <FormField
        component={ChipGroup}
        control={control}
        name="unit"
        isSegmented
        isLabelHidden
        label={t('shopping.item.unit')}
        options={LIST_UNITS.map((value) => ({ value, label: t(`shopping.item.units.${value}`) }))}
      />
      {item.productId ? (
        <FormField
          component={CheckboxField}
          control={control}
          name="keepsPin"
          label={t('shopping.item.keepPin')}
        />
      ) : null}
      {item.excludedProductIds.length > 0 ? (
        <FormField
          component={CheckboxField}
          control={control}
          name="keepsExclusions"
          label={t('shopping.item.keepExclusions', { count: item.excludedProductIds.length })}
        />
      ) : null}
    </FormSheet>
  );
}
