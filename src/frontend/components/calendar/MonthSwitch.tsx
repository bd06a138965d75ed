import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Month, addMonths } from '../../domain/calendar/month';
import { t } from '../../i18n';
import { useFormats } from '../../i18n/useFormats';
import { arrange } from '../../theme';
import { IconButton, LiveText } from '../common';

export interface MonthSwitchProps {
  month: Month;
  onChange: (month: Month) => void;
  first?: Month;
  last?: Month;
}

/** The month a step leads to, or nothing past either end. */
export function stepMonth({ month, first, last }: MonthSwitchProps, step: number): Month | undefined {
  const next = addMonths(month, step);
  return (step < 0 ? next >= (first ?? next) : next <= (last ?? next)) ? next : undefined;
}

export function MonthSwitch(props: MonthSwitchProps): ReactNode {
  const formats = useFormats();
  const previous = stepMonth(props, -1);
  const next = stepMonth(props, 1);
  return (
    <View style={arrange.spread}>
      <IconButton
        icon="chevron-back"
        color="muted"
        label={t('common.previousMonth')}
        disabled={!previous}
        onPress={() => previous && props.onChange(previous)}
      />
      <LiveText kind="label" centred style={arrange.fill}>
        {formats.month(props.month)}
      </LiveText>
      <IconButton
        icon="chevron-forward"
        color="muted"
        label={t('common.nextMonth')}
        disabled={!next}
        onPress={() => next && props.onChange(next)}
      />
    </View>
  );
}
