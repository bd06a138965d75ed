import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { TimerPill } from './components/TimerPill';
import { FocusScreen } from './FocusScreen';
import { FocusStatsScreen } from './stats/FocusStatsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Focus: undefined;
      FocusStats: undefined;
    }
  }
}

export const focusArea: Area = {
  routes: { Focus: FocusScreen, FocusStats: FocusStatsScreen },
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
