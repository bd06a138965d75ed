import type { IconName } from '../../components/common';
import { memoLatest } from '../../domain/common/memo';
import { searchable } from '../../domain/text/typedText';
import { t } from '../../i18n';

const iconsByWord = memoLatest(() => {
  const table = t('finance.iconWords', { returnObjects: true });
  const icons = Object.keys(table) as (keyof typeof table)[];
  return new Map(icons.flatMap((icon) => table[icon].split(' ').map((word) => [word, icon] as const)));
});

/** People name their own categories, so the icon is a guess: "Car insurance" gets the car. */
export const iconForName = (name: string): IconName | undefined =>
  searchable(name)
    .split(/\W+/)
    .map((word) => iconsByWord().get(word))
    .find(Boolean);
