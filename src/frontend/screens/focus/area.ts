import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { FocusScreen } from './FocusScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Focus: undefined;
    }
  }
}

export const focusArea: Area = {
  routes: { Focus: FocusScreen },
  quickAction: { label: t('focus.title'), icon: 'timer', open: (navigation) => navigation.navigate('Focus') },
};
