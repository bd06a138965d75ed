import { RESET_CODE } from '../../contract/limits';
import type { Mail } from './mailer';

/** Holds nothing that a member wrote, since anyone can register with someone else's address. */
export const resetMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Reset your Hardwon password',
  text: [
    'Enter this code in Hardwon to choose a new password:',
    code,
    `It works once, for the next ${RESET_CODE.minutes} minutes.`,
    'If you did not ask for it, ignore this mail. Your password stays as it is.',
  ].join('\n\n'),
});
