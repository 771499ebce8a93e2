import { useState } from 'react';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { loadPlaceSearch } from '../../services/geo/geoData.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { Column } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { SearchField } from '../inputs/SearchField.js';

/** A city or CEP field with its results. `children` are shown while the field is empty. */
export function PlaceSearch({ onSelect, children }) {
  const { t } = useTranslation();
  const searchQuery = useAsyncValue(loadPlaceSearch);
  const [text, setText] = useState('');
  // After a CEP that gave only its state, that state's cities come first.
  const [preferredUf, setPreferredUf] = useState(null);
  const { outcome, places = [], uf, stateName } = searchQuery.data?.(text, preferredUf) ?? {};
  if (uf && uf !== preferredUf) setPreferredUf(uf);

  const renderResults = () =>
    places.length === 0 ? (
      <Notice message={t(`location.searchOutcomes.${outcome}`, { stateName })} />
    ) : (
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={place.municipalityCode}
            icon="location"
            title={`${place.name}, ${place.uf}`}
            subtitle={place.cep ? t('location.cep', place) : place.stateName}
            onPress={() => onSelect(place)}
            testID="place-result"
          />
        ))}
      </RowGroup>
    );

  return (
    <Column>
      <SearchField
        label={t('location.searchLabel')}
        value={text}
        onChange={setText}
        onSubmitEditing={() => places.length === 1 && onSelect(places[0])}
        testID="place-input"
      />
      {text.trim() ? <QueryBoundary query={searchQuery}>{renderResults}</QueryBoundary> : children}
    </Column>
  );
}
