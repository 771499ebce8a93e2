import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { openDirections } from '../../services/location/directions.js';
import { Button } from '../buttons/Button.js';
import { Notice } from '../common/Notice.js';

export function DirectionsButton({ store, variant }) {
  const { t } = useTranslation();
  const { run, error } = useAsyncAction(() => openDirections(store));
  return (
    <>
      {error ? <Notice tone="danger" message={t('location.directionsFailed')} /> : null}
      <Button icon="navigate" variant={variant} label={t('location.directions')} onPress={run} />
    </>
  );
}
