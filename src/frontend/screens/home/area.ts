import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { PathScreen } from './PathScreen';

export const homeArea: Area = {
  routes: {},
  tab: { name: 'Home', title: t('home.title'), icon: 'home-outline', activeIcon: 'home', screen: PathScreen },
};
