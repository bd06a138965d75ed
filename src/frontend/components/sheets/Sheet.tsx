import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { arrange, radius, space, tone } from '../../theme';
import { Appear, IconButton, Text } from '../common';
import { useAimedPress } from '../common/useAimedPress';
import { SnackInSheet } from '../feedback/Snackbar';
import { useSheetTurn } from './useSheetTurn';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Full height, for content that brings its own list. */
  holdsList?: boolean;
}

/** A bottom sheet, open while it is mounted. The scrim, Escape and Android's back button close it. */
export function Sheet({ title, onClose, footer, holdsList, children }: SheetProps): ReactNode {
  const scrimPress = useAimedPress(title, onClose);
  const insets = useSafeAreaInsets();
  if (!useSheetTurn()) return null;
  const edges = { marginTop: insets.top + space.xl, paddingBottom: insets.bottom + space.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={arrange.fill}>
        <Appear by="fade" style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Pressable aria-hidden tabIndex={-1} {...scrimPress} style={arrange.fill} />
        </Appear>
        {/* React Native's own view of this name hears nothing of a keyboard in Android's modal window. */}
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.dock}>
          <Appear
            by="rise"
            onAccessibilityEscape={onClose}
            style={[arrange.column, styles.sheet, holdsList && arrange.fill, edges]}
          >
            <View style={[arrange.spread, styles.top]}>
              <Text role="heading" aria-level={2} kind="heading" style={[arrange.fill, styles.title]}>
                {title}
              </Text>
              <IconButton label={t('common.close')} icon="close" color="muted" onPress={onClose} />
            </View>
            <SnackInSheet />
            {holdsList ? (
              <View style={[arrange.fill, styles.content]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Appear>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: tone.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: tone.hairline,
    backgroundColor: tone.header,
  },
  top: {
    alignItems: 'flex-start',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.md,
  },
  title: { paddingTop: space.sm, paddingBottom: space.xs },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.lg },
});
