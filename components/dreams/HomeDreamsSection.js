import { useNavigation } from '@react-navigation/native';
import { selectLeadingDreams, sumSavedCents } from '@sobrou/domain/dreams/progress';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { dreamListQuery } from '../../services/repositories/dreams.js';
import { SectionCard } from '../cards/SectionCard.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { DreamSummary } from './DreamSummary.js';

function SetAsideTotal({ dreams }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="label">{t('dreams.home.setAside')}</AppText>
        <Money testID="home-dreams-total" cents={sumSavedCents(dreams)} variant="title" color="primary" />
      </Row>
      <AppText variant="small" color="textSecondary">
        {t('dreams.balanceNote')}
      </AppText>
    </Column>
  );
}

function HomeDreams({ dreams }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const hasDreams = dreams.length > 0;
  const action = {
    label: t(hasDreams ? 'dreams.home.showAll' : 'dreams.home.start'),
    onPress: () => navigation.navigate('Dreams'),
  };
  return (
    <SectionCard testID="home-dreams" title={t('dreams.home.title')} action={action}>
      {hasDreams ? (
        <SetAsideTotal dreams={dreams} />
      ) : (
        <AppText color="textSecondary">{t('dreams.empty.message')}</AppText>
      )}
      {selectLeadingDreams(dreams).map((dream) => (
        <Fragment key={dream.id}>
          <Divider bold />
          <DreamSummary dream={dream} isCompact />
        </Fragment>
      ))}
    </SectionCard>
  );
}

export function HomeDreamsSection() {
  const query = useLiveQuery(dreamListQuery, { today: useToday() });
  return <QueryBoundary query={query}>{(dreams) => <HomeDreams dreams={dreams} />}</QueryBoundary>;
}
