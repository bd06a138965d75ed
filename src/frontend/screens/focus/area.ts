import { loadOnDemand } from '../../components/common/loadOnDemand';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { TimerPill } from './components/TimerPill';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Focus: undefined;
      FocusStats: undefined;
    }
  }
}

const { part, preload } = loadOnDemand(() => import('./screens'));

export const focusArea: Area = {
  preload,
  routes: { Focus: part('FocusScreen'), FocusStats: part('FocusStatsScreen') },
  quickAction: {
    label: t('focus.title'),
    icon: 'timer',
    open(navigation, store) {
      store.send({ type: 'focus/dropFinishedTask' });
      navigation.navigate('Focus');
    },
  },
  tabOverlay: TimerPill,
};
