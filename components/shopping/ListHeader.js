import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { ListOptionsSheet } from './ListOptionsSheet.js';
import { describeProgress, ListProgress } from './ListProgress.js';

export function ListHeader({ list }) {
  const { t } = useTranslation();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const counts = {
    itemCount: list.items.length,
    checkedCount: list.items.filter((item) => item.checked).length,
  };
  const optionsButton = (
    <IconOnlyButton
      icon="ellipsis-horizontal"
      tone="onBrand"
      label={t('shopping.options.title')}
      onPress={() => setAreOptionsOpen(true)}
    />
  );
  return (
    <>
      <ScreenHeader title={list.name} subtitle={describeProgress(counts, t)} actions={optionsButton}>
        <ListProgress {...counts} tone="onBrand" />
      </ScreenHeader>
      {areOptionsOpen ? <ListOptionsSheet list={list} onClose={() => setAreOptionsOpen(false)} /> : null}
    </>
  );
}
