import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Divider, HeroCard, Text } from '../../../components/common';
import type { Money } from '../../../domain/money/money';
import { extent, largestScaleOf, lettering, space } from '../../../theme';
import { useMoney } from '../useBooks';

/** A digit's width as a share of the font size. */
const DIGIT_WIDTH = 0.62;

interface MoneyHeroProps extends PropsWithChildren {
  caption: string;
  amount: Money;
  /** Shown under an amount below 0, so that red is not the only signal. */
  whenNegative?: string;
}

/** A page's main amount, shrunk to stay on one line, over the lines that make it up. */
export function MoneyHero({ caption, amount, whenNegative, children }: MoneyHeroProps): ReactNode {
  const text = useMoney().format(amount);
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, extent.column) - 4 * space.gutter;
  const fullSize = StyleSheet.flatten(lettering.figure).fontSize;
  const scale = Math.min(fontScale, largestScaleOf('figure'));
  const fontSize = Math.min(fullSize, room / (text.length * DIGIT_WIDTH * scale));
  return (
    <HeroCard>
      <View accessible role="heading" aria-level={2} aria-label={`${caption}, ${text}`} style={styles.top}>
        <Text kind="caption" color="onHero">
          {caption}
        </Text>
        <Text
          kind="figure"
          tabular
          color={amount < 0 ? 'bad' : 'text'}
          style={{ fontSize, letterSpacing: -fontSize / 30 }}
        >
          {text}
        </Text>
      </View>
      {amount < 0 && whenNegative ? (
        <Text kind="caption" color="onHero">
          {whenNegative}
        </Text>
      ) : null}
      <Divider />
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ top: { gap: space.xs, marginBottom: space.xs } });
