import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange, extent, space, tone } from '../../theme';
import { PageScrollContext, createPageScroll } from './pageScroll';

/** Gutters for scrolling content, with room to scroll clear of the home bar, and on a tab of the bar and the plus. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  const covered = isOnTab ? extent.tabBar + space.lg + extent.plus : 0;
  return {
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: bottom + covered + space.xl,
  };
}

/** A screen's scrolling content, in a centred column. */
export function Body(props: ScrollViewProps): ReactNode {
  const padding = useContentPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[arrange.column, styles.content, padding]}
    />
  );
}

// The action bar rides on the keyboard, and a field's error line sits under it.
const ROOM_ABOVE_KEYBOARD = 132;

/** A `Body` that keeps the field being typed in above the keyboard. */
export function FormBody({ children }: PropsWithChildren): ReactNode {
  const padding = useContentPadding();
  const [page] = useState(createPageScroll);
  return (
    <View onLayout={page.onLayout} style={arrange.fill}>
      <KeyboardAwareScrollView
        ref={(view) => page.attach(view)}
        onScroll={page.onScroll}
        bottomOffset={ROOM_ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[arrange.column, styles.content, padding]}
      >
        <PageScrollContext value={page}>{children}</PageScrollContext>
      </KeyboardAwareScrollView>
    </View>
  );
}

/** Controls that stay put above a `Body` or a list, such as a screen's own tabs. */
export function Toolbar({ children }: PropsWithChildren): ReactNode {
  return <View style={[arrange.column, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md },
  // It overlaps the content, which then scrolls away a little below the controls.
  toolbar: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    marginBottom: -space.sm,
    zIndex: 1,
    backgroundColor: tone.page,
  },
});
