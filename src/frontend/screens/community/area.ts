import { t } from '../../i18n';
import type { Area } from '../../navigation/area';
import { CommunityScreen } from './CommunityScreen';
import { forMembers } from './components/forMembers';
import { MemberUpkeep } from './MemberUpkeep';
import { onDemand } from './onDemand';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      PasswordReset: { email: string };
      Compose: undefined;
      Moderation: undefined;
      BlockedMembers: undefined;
    }
  }
}

export const communityArea: Area = {
  routes: {
    SignIn: onDemand('SignInScreen'),
    PasswordReset: onDemand('PasswordResetScreen'),
    Compose: forMembers(onDemand('ComposeScreen')),
    Moderation: forMembers(onDemand('ModerationScreen')),
    BlockedMembers: forMembers(onDemand('BlockedMembersScreen')),
  },
  tab: {
    name: 'Community',
    title: t('community.title'),
    icon: 'people-outline',
    activeIcon: 'people',
    screen: CommunityScreen,
  },
  tabOverlay: MemberUpkeep,
};
