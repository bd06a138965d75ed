import { closeOnSignal, runCommand } from './command';
import { smtpMailer } from './mail/smtpMailer';
import { openServer } from './server';
import { productionSettings, readSettings } from './settings';

runCommand(async () => {
  const settings = readSettings(productionSettings, process.env);
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  closeOnSignal(await openServer({ settings, mailer, now: () => new Date(), fetch }));
});
