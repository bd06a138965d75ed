import { type ReactNode, useState } from 'react';
import { IconTile, Row, Rows, Text, TickMark } from '../../../components/common';
import { expectedSets } from '../../../domain/body/liveWorkout';
import { BODY_RANGES, type LiveExercise } from '../../../domain/body/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useBodyWords } from '../useBodyWords';
import { CorrectionSheet } from './CorrectionSheet';

interface SetRowProps {
  index: number;
  text: string;
  stage: keyof typeof INKS;
  onCorrect: (index: number) => void;
}

const INKS = { logged: 'text', next: 'accent', ahead: 'muted' } as const;

function SetRow({ index, text, stage, onCorrect }: SetRowProps): ReactNode {
  const title = t('body.set.numbered', { number: index + 1 });
  return (
    <Row
      leading={
        stage === 'logged' ? (
          <TickMark checked />
        ) : (
          <IconTile name={stage === 'next' ? 'play' : 'ellipsis-horizontal'} size={28} color={INKS[stage]} />
        )
      }
      title={title}
      titleColor={INKS[stage]}
      label={`${title}, ${text}`}
      value={
        <Text kind="strong" color={INKS[stage]}>
          {text}
        </Text>
      }
      chevron={stage === 'logged'}
      onPress={stage === 'logged' ? () => onCorrect(index) : undefined}
    />
  );
}

export function SetList({ exercise }: { exercise: LiveExercise }): ReactNode {
  const send = useSend();
  const words = useBodyWords();
  const [openIndex, setOpenIndex] = useState(-1);
  const { sets, targetSets, timed } = exercise;
  const openSet = sets[openIndex];
  return (
    <>
      <Rows>
        {expectedSets(exercise).map((set, index) => (
          <SetRow
            key={index}
            index={index}
            text={words.set(set, timed)}
            stage={index < sets.length ? 'logged' : index === sets.length ? 'next' : 'ahead'}
            onCorrect={setOpenIndex}
          />
        ))}
        {targetSets < BODY_RANGES.sets.max && (
          <Row
            leading={<IconTile name="add" size={28} />}
            title={t('body.set.add')}
            titleColor="muted"
            onPress={() => send({ type: 'set/planExtra' })}
          />
        )}
      </Rows>
      {openSet && (
        <CorrectionSheet index={openIndex} logged={openSet} timed={timed} onClose={() => setOpenIndex(-1)} />
      )}
    </>
  );
}
