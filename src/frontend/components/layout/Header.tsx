import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange, extent, radius, space, tone } from '../../theme';
import { Button, type ButtonProps, IconButton, type IconButtonProps, Text } from '../common';

interface HeaderProps {
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
  large?: boolean;
}

export function Header({ title, leading, trailing, large }: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, minHeight: top + extent.header }]}>
      {leading}
      <Text
        role="heading"
        aria-level={1}
        kind={large ? 'title' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={large ? 1.2 : 1.4}
        style={[arrange.fill, large && styles.large]}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function HeaderButton(props: Pick<ButtonProps, 'label' | 'text' | 'onPress'>): ReactNode {
  return <Button small look="secondary" {...props} style={styles.pill} />;
}

export function HeaderPill({ buttons }: { buttons: readonly IconButtonProps[] }): ReactNode {
  if (buttons.length === 0) return null;
  return (
    <View style={styles.pill}>
      {buttons.map((button, index) => (
        <Fragment key={button.label}>
          {index > 0 && <View style={styles.between} />}
          <IconButton {...button} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: tone.hairline,
    backgroundColor: tone.header,
  },
  large: { fontSize: 24, letterSpacing: -0.5 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: tone.hairline,
    backgroundColor: tone.card,
  },
  between: { width: 1, height: 20, backgroundColor: tone.hairline },
});
