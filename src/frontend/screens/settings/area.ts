import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { PreferencesScreen } from './PreferencesScreen';
import { PrivacyScreen } from './PrivacyScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Preferences: undefined;
      Privacy: undefined;
    }
  }
}

export const settingsArea: Area = {
  routes: { Preferences: PreferencesScreen, Privacy: PrivacyScreen },
  headerButton: {
    label: t('settings.open'),
    icon: 'person-outline',
    open: (navigation) => navigation.navigate('Preferences'),
  },
};
