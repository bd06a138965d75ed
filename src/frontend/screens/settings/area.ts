import { loadOnDemand } from '../../components/common/loadOnDemand';
import { t } from '../../i18n';
import type { Area } from '../../navigation/area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Preferences: undefined;
      Privacy: undefined;
    }
  }
}

const { part, preload } = loadOnDemand(() => import('./screens'));

export const settingsArea: Area = {
  preload,
  routes: { Preferences: part('PreferencesScreen'), Privacy: part('PrivacyScreen') },
  headerButton: {
    label: t('settings.open'),
    icon: 'person-outline',
    open: (navigation) => navigation.navigate('Preferences'),
  },
};
