import { z } from 'zod';
import {
  cleanEmail,
  cleanResetCode,
  emailFits,
  isStorable,
  nicknameFits,
  passwordFits,
  resetCodeFits,
} from '../fields';
import { NICKNAME_LENGTH, PASSWORD_LENGTH, RESET_CODE } from '../limits';
import { textLength } from '../textLength';

/** The rule's one sentence is both the error message and the OpenAPI description. */
const textWhere = (fits: (text: string) => boolean, rule: string): z.ZodString =>
  z.string(rule).refine(fits, rule).describe(rule);

export const emailInput = textWhere(emailFits, 'Enter an e-mail address, like name@example.com.').overwrite(
  cleanEmail,
);

export const newPasswordInput = textWhere(
  passwordFits,
  `A password has ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`,
);

export const nicknameInput = textWhere(
  nicknameFits,
  `A nickname has ${NICKNAME_LENGTH.min} to ${NICKNAME_LENGTH.max} visible characters.`,
).trim();

export const resetCodeInput = textWhere(resetCodeFits, `The code has ${RESET_CODE.digits} digits.`).overwrite(
  cleanResetCode,
);

export const writtenText = (max: number): z.ZodString =>
  textWhere((text) => text.trim() !== '' && textLength(text) <= max, `Write 1 to ${max} characters.`)
    .refine(isStorable, 'The text holds a character that cannot be saved.')
    .trim();

/** Years start at 1000, which keeps out the year 0 that PostgreSQL lacks. */
export const dateInput = z.iso.date('A date looks like 2027-01-31.').regex(/^[1-9]/);
