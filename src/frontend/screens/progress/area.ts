import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { AchievementsScreen } from './achievements/AchievementsScreen';
import { PastWeeksScreen } from './challenges/PastWeeksScreen';
import { XpHistoryScreen } from './history/XpHistoryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Achievements: undefined;
      PastWeeks: undefined;
      XpHistory: undefined;
    }
  }
}

export const progressArea: Area = {
  routes: { Achievements: AchievementsScreen, PastWeeks: PastWeeksScreen, XpHistory: XpHistoryScreen },
  headerButton: {
    label: t('progress.achievements.title'),
    icon: 'trophy-outline',
    open: (navigation) => navigation.navigate('Achievements'),
  },
};
