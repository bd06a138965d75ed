import { loadOnDemand } from '../../components/common/loadOnDemand';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Achievements: undefined;
      PastWeeks: undefined;
      XpHistory: undefined;
    }
  }
}

const { part, preload } = loadOnDemand(() => import('./screens'));

export const progressArea: Area = {
  preload,
  routes: {
    Achievements: part('AchievementsScreen'),
    PastWeeks: part('PastWeeksScreen'),
    XpHistory: part('XpHistoryScreen'),
  },
  headerButton: {
    label: t('progress.achievements.title'),
    icon: 'trophy-outline',
    open: (navigation) => navigation.navigate('Achievements'),
  },
};
