import type { ReactNode } from 'react';
import { Section, Segments } from '../../../components/common';
import type { Rhythm } from '../../../domain/finance/records';
import { t } from '../../../i18n';
import type { PickProps } from './PickRows';

export function FrequencyChoice<Value extends Rhythm['frequency'] | 'off'>(
  props: PickProps<Value> & { frequencies: readonly Value[] },
): ReactNode {
  const { title, frequencies, value, onChoose } = props;
  const labelOf = (frequency: Rhythm['frequency'] | 'off'): string => t(`finance.frequencies.${frequency}`);
  return (
    <Section title={title}>
      <Segments
        equalWidths
        label={title}
        segments={frequencies.map((each) => ({ value: each, label: labelOf(each) }))}
        value={value}
        onChange={onChoose}
      />
    </Section>
  );
}
