import { emailFits, nicknameFits, passwordFits, resetCodeFits } from '../../../contract/fields';
import { NICKNAME_LENGTH, PASSWORD_LENGTH, RESET_CODE } from '../../../contract/limits';
import { type Refusal, refuse } from '../common/refusal';

export type FormRefusal = Refusal<
  'required' | 'emailUnfit' | 'passwordUnfit' | 'nicknameUnfit' | 'resetCodeUnfit' | 'rulesNotAccepted'
>;

type Check<Value> = (value: Value) => FormRefusal | undefined;

const unless =
  <Value>(fits: (value: Value) => boolean, refusal: FormRefusal): Check<Value> =>
  (value) =>
    fits(value) ? undefined : refusal;

export const checkEmail = unless(emailFits, refuse('emailUnfit', 'email'));
export const checkPassword = unless<string>(Boolean, refuse('required', 'password'));
export const checkNewPassword = unless(passwordFits, refuse('passwordUnfit', 'password', PASSWORD_LENGTH));
export const checkNickname = unless(nicknameFits, refuse('nicknameUnfit', 'nickname', NICKNAME_LENGTH));
export const checkResetCode = unless(resetCodeFits, refuse('resetCodeUnfit', 'code', RESET_CODE));
const checkRules = unless<boolean>(Boolean, refuse('rulesNotAccepted', 'acceptsRules'));

/** What every new member gives, however they sign in. */
export interface Newcomer {
  nickname: string;
  acceptsRules: boolean;
}

export const checkNewcomer: Check<Newcomer> = ({ nickname, acceptsRules }) =>
  checkNickname(nickname) ?? checkRules(acceptsRules);
