import { computeProgress } from '@sobrou/domain/dreams/progress';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../cards/ListRow.js';
import { AppText } from '../common/AppText.js';
import { Field } from '../inputs/Field.js';
import { DreamProgressBar } from './DreamProgressBar.js';
import { useDreamTexts } from './useDreamTexts.js';

/** Shows `dream` as it would be if its contributions summed to `netCents`. */
export function ProgressPreview({ dream, netCents }) {
  const { t } = useTranslation();
  const preview = { ...dream, ...computeProgress({ ...dream, netCents }, useToday()) };
  const { percentText, remainingText } = useDreamTexts(preview);
  return (
    <Field label={t('dreams.contribution.preview')}>
      <ListRow
        icon={dream.icon}
        color={dream.color}
        title={dream.title}
        subtitle={remainingText}
        trailing={
          <AppText variant="subtitle" color="primary">
            {percentText}
          </AppText>
        }
      />
      <DreamProgressBar dream={preview} />
    </Field>
  );
}
