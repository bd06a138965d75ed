import type { ReactNode } from 'react';
import { liftedKg, secondsTrained, setsDone } from '../../../domain/body/history';
import type { WorkoutSession } from '../../../domain/body/records';
import { sumOf } from '../../../domain/common/lists';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { HeroFacts } from '../components/HeroFacts';
import { useBodyWords } from '../useBodyWords';

export function WorkoutTotals({ sessions }: { sessions: readonly WorkoutSession[] }): ReactNode {
  const formats = useFormats();
  const words = useBodyWords();
  return (
    <HeroFacts
      facts={[
        { label: t('body.summary.time'), value: formats.timeSpent(sumOf(sessions, secondsTrained)) },
        { label: t('body.set.sets'), value: formats.number(sumOf(sessions, setsDone)) },
        { label: t('body.summary.lifted'), value: words.lifted(sumOf(sessions, liftedKg)) },
      ]}
    />
  );
}
