import { wallClockOf } from '../../../application/state';
import type { IconName } from '../../../components/common';
import { tickedCount } from '../../../domain/tasks/checklist';
import type { Task } from '../../../domain/tasks/task';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import type { Tone } from '../../../theme';
import { dueWords } from '../deadlineWords';

export interface CardFacts {
  xp: string;
  details: { icon: IconName; text: string; color?: Tone }[];
  /** The whole card as a screen reader says it. */
  spoken: string;
}

export function useCardFacts(task: Task): CardFacts {
  const formats = useFormats();
  const { title, priority, checklist, notes, award } = task;
  const now = useSelect(wallClockOf);
  const { due, isLate } = award
    ? { due: formats.nearDay(award.date, now.day), isLate: false }
    : dueWords(task, now, formats);

  const details: CardFacts['details'] = [];
  if (award) details.push({ icon: 'checkmark-circle', text: due, color: 'good' });
  else if (isLate) details.push({ icon: 'alert-circle', text: due, color: 'bad' });
  else if (due) details.push({ icon: 'calendar-outline', text: due });
  if (checklist.length > 0)
    details.push({ icon: 'checkbox-outline', text: `${tickedCount(task)}/${checklist.length}` });
  if (notes !== '') details.push({ icon: 'document-text-outline', text: t('tasks.board.notes') });

  const xp = t('common.xp', { xp: formats.signed(award?.xp ?? XP_FOR.task[priority]) });
  const rank = t('tasks.board.priority', { name: t(`tasks.priority.${priority}`) });
  return { xp, details, spoken: [title, rank, ...details.map(({ text }) => text), xp].join(', ') };
}
