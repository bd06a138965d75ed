import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, Rows, Section } from '../../../components/common';
import { pastChallenges } from '../../../domain/progress/challenge';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { Medal } from '../components/Medal';
import { PastWeekRow } from './PastWeekRow';

const WEEKS_SHOWN = 2;

export function LatestWeeks(): ReactNode {
  const navigation = useNavigation();
  const past = useSelect(pastChallenges);
  const seeAll = {
    label: t('progress.challenge.seeAllPast'),
    text: t('progress.challenge.seeAll'),
    onPress: () => navigation.navigate('PastWeeks'),
  };
  return (
    <Section title={t('progress.challenge.past')} action={past.length > WEEKS_SHOWN ? seeAll : undefined}>
      <Rows>
        {past.length === 0 && (
          <Row
            leading={<Medal icon="trophy" size={38} share={0} />}
            title={t('progress.challenge.nonePast')}
            detail={t('progress.challenge.nonePastHint')}
          />
        )}
        {past.slice(0, WEEKS_SHOWN).map((challenge) => (
          <PastWeekRow key={challenge.weekStart} challenge={challenge} />
        ))}
      </Rows>
    </Section>
  );
}
