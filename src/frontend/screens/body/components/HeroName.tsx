import type { ReactNode } from 'react';
import { Text } from '../../../components/common';

const LONGEST_AT_TITLE_SIZE = 24;

export function HeroName({ name }: { name: string }): ReactNode {
  const kind = name.length > LONGEST_AT_TITLE_SIZE ? 'heading' : 'title';
  return (
    <Text role="heading" aria-level={2} kind={kind} maxFontSizeMultiplier={1.3}>
      {name}
    </Text>
  );
}
