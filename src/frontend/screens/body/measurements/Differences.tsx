import type { ReactNode } from 'react';
import { HeroCard, IconTile, Row, Rows, Text } from '../../../components/common';
import type { EntryPair } from '../../../domain/body/measurements';
import { METRICS } from '../../../domain/body/records';
import { daysBetween } from '../../../domain/calendar/day';
import { t } from '../../../i18n';
import { useIsNarrow } from '../../../theme/useRoom';
import { useBodyWords } from '../useBodyWords';

const DIRECTIONS = ['trending-down', 'remove', 'trending-up'] as const;

/** No direction is coloured good or bad: one person is cutting and the next is gaining. */
export function Differences({ earlier, later }: EntryPair): ReactNode {
  const words = useBodyWords();
  const isNarrow = useIsNarrow();
  const apart = t('body.compare.apart', { count: daysBetween(earlier.date, later.date) });
  const lines = METRICS.filter((metric) => (earlier[metric] ?? later[metric]) !== null).map((metric) => {
    const [from, to] = [earlier[metric], later[metric]];
    const isInBoth = from !== null && to !== null;
    const shown = (value: number | null): string =>
      value === null ? t('body.compare.unmeasured') : words.amount(value, metric);
    return {
      name: t(`body.metrics.${metric}`),
      values: t('body.compare.fromTo', { from: shown(from), to: shown(to) }),
      change: isInBoth ? words.change(from, to, metric) : undefined,
      icon: isInBoth
        ? DIRECTIONS[Math.sign(words.converted(to, metric) - words.converted(from, metric)) + 1]
        : undefined,
    };
  });
  const headline = lines.find(({ change }) => change);

  return (
    <>
      <HeroCard accessible>
        <Text kind="caption" color="onHero">
          {headline ? `${headline.name} · ${apart}` : t('body.compare.nothingShared')}
        </Text>
        <Text kind={headline ? 'figure' : 'title'} maxFontSizeMultiplier={1.2}>
          {headline?.change ?? apart}
        </Text>
      </HeroCard>
      {lines.length > 0 && (
        <Rows>
          {lines.map(({ name, values, change, icon }) => (
            <Row
              key={name}
              leading={!isNarrow && <IconTile name={icon ?? 'help'} color={icon ? 'accent' : 'muted'} />}
              title={name}
              detail={values}
              value={<Text kind="strong">{change}</Text>}
            />
          ))}
        </Rows>
      )}
    </>
  );
}
