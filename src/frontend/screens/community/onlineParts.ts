export { BlockedMembersScreen } from './account/BlockedMembersScreen';
export { MemberRows } from './account/MemberRows';
export { ComposeScreen } from './compose/ComposeScreen';
export { Feed } from './feed/Feed';
export { ModerationScreen } from './moderation/ModerationScreen';
export { OwnRecordSync } from './queries/OwnRecordSync';
export { PasswordResetScreen } from './signIn/PasswordResetScreen';
export { SignInScreen } from './signIn/SignInScreen';
