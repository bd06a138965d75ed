import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { memberOf, openDraft, todaysPost, todaysStats } from '../../../application/selectors/community';
import { Button, HeroCard, Text } from '../../../components/common';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space } from '../../../theme';
import { useCanTakePart } from '../hooks/useOnline';
import { statLine } from './statFacts';

export function TodayCard(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const stats = useSelect(todaysStats);
  const canTakePart = useCanTakePart();
  const { isMember, hasPosted, hasDraft } = useSelect((state) => ({
    isMember: memberOf(state) !== null,
    hasPosted: todaysPost(state) !== null,
    hasDraft: openDraft(state)?.hasNewText,
  }));
  return (
    <HeroCard style={[arrange.row, styles.card]}>
      <View style={arrange.fill}>
        <Text kind="heading">{t(hasPosted ? 'community.today.posted' : 'community.today.ask')}</Text>
        <Text kind="caption" color="onHero">
          {hasDraft ? t('community.today.draft') : statLine(stats, formats)}
        </Text>
      </View>
      <Button
        small
        label={t(hasPosted ? 'community.today.edit' : 'community.today.post')}
        text={hasPosted ? t('common.edit') : undefined}
        disabled={!canTakePart}
        onPress={() => navigation.navigate(isMember ? 'Compose' : 'SignIn')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.lg, paddingRight: space.lg } });
