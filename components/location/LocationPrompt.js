import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { EmptyState } from '../common/EmptyState.js';
import { Skeleton } from '../common/Skeleton.js';
import { LocationPicker } from './LocationPicker.js';

/** What a screen shows, inside a scroll view, until `search` (from `useSearchLocation`) is ready. */
export function LocationPrompt({ search }) {
  const { t } = useTranslation();
  const [isFormShown, setIsFormShown] = useState(false);
  if (search.status === 'needsInput' && !isFormShown) setIsFormShown(true);

  if (!isFormShown) {
    return search.isLocating ? (
      <EmptyState icon="locate" title={t('location.locating')} testID="location-pending">
        <ActivityIndicator aria-hidden />
        <Button variant="text" label={t('location.typeInstead')} onPress={() => setIsFormShown(true)} />
      </EmptyState>
    ) : (
      <Skeleton />
    );
  }
  return (
    <Card testID="location-prompt">
      <AppText role="heading" variant="title">
        {t('location.promptTitle')}
      </AppText>
      <AppText color="textSecondary">{t('location.promptMessage')}</AppText>
      <LocationPicker search={search} />
    </Card>
  );
}
