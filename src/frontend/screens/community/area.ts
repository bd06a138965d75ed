import type { Area } from '../../navigation/area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: { isNew: boolean } | undefined;
      PasswordReset: { email: string };
      Compose: undefined;
      Moderation: undefined;
      BlockedMembers: undefined;
      CommunityRules: undefined;
    }
  }
}

export const communityArea: Area = { routes: {} };
