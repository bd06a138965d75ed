import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Card, HeroCard, Icon, ProgressBar, Text } from '../../../components/common';
import { Sheet } from '../../../components/sheets';
import type { Achievement } from '../../../domain/progress/catalogue';
import { ACHIEVEMENT_REWARD } from '../../../domain/progress/respect';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';
import { Medal } from '../components/Medal';
import { Sparks } from '../components/Sparks';
import { useAchievement } from './useAchievement';

interface AchievementSheetProps {
  achievement: Achievement;
  onClose: () => void;
}

export function AchievementSheet({ achievement, onClose }: AchievementSheetProps): ReactNode {
  const { name, about, count, share, isUnlocked, status } = useAchievement(achievement);
  const Stage = isUnlocked ? HeroCard : Card;
  return (
    <Sheet title={name} onClose={onClose}>
      <Stage>
        <View style={styles.medal}>
          {isUnlocked && <Sparks />}
          <Appear by={isUnlocked ? 'spring' : 'none'}>
            <Medal icon={achievement.icon} size={112} share={share} />
          </Appear>
        </View>
        <Text kind="strong" centred>
          {about}
        </Text>
        <Text kind="label" color="gold" centred style={styles.reward}>
          {t('progress.achievements.reward', ACHIEVEMENT_REWARD)}
        </Text>
        {!isUnlocked && (
          <ProgressBar
            thick
            label={t('progress.achievements.bar', { name })}
            value={count}
            max={achievement.target}
          />
        )}
        <View style={[arrange.tightRow, arrange.centre]}>
          <Icon
            name={isUnlocked ? 'checkmark-circle' : 'lock-closed'}
            size={14}
            color={isUnlocked ? 'good' : 'muted'}
          />
          <Text kind="caption" color="onHero" style={arrange.shrink}>
            {status}
          </Text>
        </View>
      </Stage>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  medal: { alignSelf: 'center', marginVertical: space.xl },
  reward: { marginBottom: space.sm },
});
