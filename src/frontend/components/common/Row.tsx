import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { type Lettering, type Tone, arrange, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  titleKind?: Lettering;
  titleColor?: Tone;
  /** Text under the title. Give `label` too when it is not a plain string. */
  detail?: ReactNode;
  /** Cuts a detail that can run long, when a tap shows all of it. */
  detailLines?: number;
  /** Anything else under the text. */
  below?: ReactNode;
  icon?: IconName;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** At the right, inside the tappable area. A string is shown muted. */
  value?: ReactNode;
  chevron?: boolean;
  /** Controls of their own, before and after the tappable area. */
  before?: ReactNode;
  after?: ReactNode;
}

// From this font scale, words at the right would leave the title no room for its own.
const STACKS_FROM = 1.4;

export function Row(props: RowProps): ReactNode {
  const {
    title,
    titleKind = 'label',
    titleColor,
    detail,
    detailLines,
    below,
    icon,
    leading,
    value,
    chevron,
    before,
    after,
    label,
    ...touch
  } = props;
  const style = [styles.main, Boolean(before) && styles.afterControl, Boolean(after) && styles.beforeControl];
  const isStacked = useWindowDimensions().fontScale >= STACKS_FROM;
  const words = typeof value === 'string' && (
    <Text kind="caption" color="muted" style={!isStacked && styles.value}>
      {value}
    </Text>
  );
  const parts = (
    <>
      {leading ?? (icon && <Icon name={icon} color={titleColor ?? 'muted'} />)}
      <View style={arrange.fill}>
        <Text kind={titleKind} color={titleColor}>
          {title}
        </Text>
        {detail ? (
          <Text kind="caption" color="muted" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
        {isStacked && words}
        {below}
      </View>
      {words ? !isStacked && words : value}
      {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  const spoken =
    label ?? [title, detail, value].filter((part) => part && typeof part === 'string').join(', ');
  return (
    <View style={styles.row}>
      {before}
      {touch.onPress ? (
        <Touchable {...touch} label={spoken} still style={style}>
          {parts}
        </Touchable>
      ) : (
        <View style={style}>{parts}</View>
      )}
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: 9,
  },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: space.xs },
  value: { maxWidth: '55%', textAlign: 'right' },
});
