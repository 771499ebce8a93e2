import { ScrollView } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { EmptyState } from '../common/EmptyState.js';
import { DREAM_SUGGESTIONS } from './suggestions.js';

/** `onCreate` receives the key of the chosen suggestion, if any. */
export function DreamsEmptyState({ onCreate }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <ScrollView contentContainerStyle={{ gap: spacing.sm, padding: spacing.lg }}>
      <EmptyState
        icon="sparkles"
        title={t('dreams.empty.title')}
        message={t('dreams.empty.message')}
        action={{ label: t('dreams.empty.action'), icon: 'add', onPress: onCreate }}
      />
      <SectionCard title={t('dreams.editor.suggestions')}>
        <RowGroup>
          {Object.entries(DREAM_SUGGESTIONS).map(([key, appearance]) => (
            <ListRow
              key={key}
              {...appearance}
              title={t(`dreams.suggestions.${key}`)}
              onPress={() => onCreate(key)}
            />
          ))}
        </RowGroup>
      </SectionCard>
    </ScrollView>
  );
}
