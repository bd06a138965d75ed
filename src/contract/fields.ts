import { MAX_EMAIL_LENGTH, NICKNAME_LENGTH, PASSWORD_LENGTH, RESET_CODE } from './limits';
import { textLength } from './textLength';

const within = (length: number, { min, max }: { min: number; max: number }): boolean =>
  length >= min && length <= max;

/** PostgreSQL cannot hold a NUL, and half of a surrogate pair is no character. */
export const isStorable = (text: string): boolean => !/[\0\ud800-\udfff]/u.test(text);

export const cleanEmail = (email: string): string => email.trim().normalize('NFC').toLowerCase();

// One bare address: nothing that a mail header would read as a name, a comment or a second recipient.
const ADDRESS_SHAPE = /^[^@.]+(\.[^@.]+)*@[^@.]+(\.[^@.]+)+$/;
const NOT_IN_ADDRESS = /[\s\p{Cc}\p{Cf}<>()[\]\\,;:"]/u;

export function emailFits(email: string): boolean {
  const address = cleanEmail(email);
  if (address.length > MAX_EMAIL_LENGTH) return false;
  return isStorable(address) && ADDRESS_SHAPE.test(address) && !NOT_IN_ADDRESS.test(address);
}

/** Spaces are part of a password, so it is the one text that is not trimmed. */
export const passwordFits = (password: string): boolean => within([...password].length, PASSWORD_LENGTH);

/** Nicknames that differ only in case, width, spacing or invisible characters share a key. */
export const nicknameKey = (nickname: string): string =>
  nickname
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .toUpperCase();

const BREAKS_THE_LINE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/u;

export const nicknameFits = (nickname: string): boolean =>
  within(textLength(nickname), NICKNAME_LENGTH) &&
  textLength(nicknameKey(nickname)) >= NICKNAME_LENGTH.min &&
  isStorable(nickname) &&
  !BREAKS_THE_LINE.test(nickname.trim());

/** People paste a code with spaces or a dash in it. */
export const cleanResetCode = (code: string): string => code.normalize('NFKC').replace(/[\s-]/g, '');

export const resetCodeFits = (code: string): boolean =>
  new RegExp(`^\\d{${RESET_CODE.digits}}$`).test(cleanResetCode(code));
