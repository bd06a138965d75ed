import type { Day } from '../../../domain/calendar/day';
import { t } from '../../../i18n';
import type { Formats } from '../../../i18n/formats';

export const billDueWords = (dueOn: Day, today: Day, formats: Formats): string =>
  dueOn === today
    ? t('finance.bills.dueToday')
    : t(dueOn < today ? 'finance.bills.overdue' : 'finance.bills.due', { date: formats.date(dueOn, today) });
