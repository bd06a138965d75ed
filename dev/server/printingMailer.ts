import type { Mailer } from '../../src/backend/mail/mailer';

export const printingMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
};
