import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Notice } from '../common/Notice.js';
import { PlaceSearch } from './PlaceSearch.js';

/** Offers a city, a CEP or the device's position. `search` is the result of `useSearchLocation`. */
export function LocationPicker({ search, onSelect = search.selectPlace }) {
  const { t } = useTranslation();
  return (
    <PlaceSearch onSelect={onSelect}>
      {search.location?.source === 'device' ? null : (
        <Button
          variant="tinted"
          icon="locate"
          label={t('location.useDevice')}
          isLoading={search.isLocating}
          onPress={search.locateDevice}
        />
      )}
      {search.deviceFailure ? <Notice message={t(`location.failures.${search.deviceFailure}`)} /> : null}
    </PlaceSearch>
  );
}
