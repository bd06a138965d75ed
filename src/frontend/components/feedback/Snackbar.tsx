import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { arrange, extent, lift, radius, space, tone } from '../../theme';
import { Appear, Banner, Button, Text } from '../common';
import { currentSnack, dismissSnack } from './snack';

const SHOWN_MS = { plain: 3500, withAction: 7000 };

/** `besidePlus` leaves the floating plus uncovered. */
export function Snackbar({ besidePlus }: { besidePlus: boolean }): ReactNode {
  const snack = useStore(currentSnack);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!snack) return;
    AccessibilityInfo.announceForAccessibility(snack.text);
    const timer = setTimeout(dismissSnack, snack.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [snack]);

  if (!snack) return null;
  const { text, action } = snack;
  const raisedBy = bottom + extent.tabBar + (besidePlus ? space.lg : space.xl);
  return (
    <View style={[arrange.column, styles.dock, besidePlus && styles.besidePlus, { bottom: raisedBy }]}>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Appear by="rise" role="status" style={[arrange.row, styles.snack, lift.floating]}>
          <Text kind="label" style={[arrange.fill, styles.text]}>
            {text}
          </Text>
          {action && (
            <Button
              small
              look="quiet"
              label={action.label}
              onPress={() => {
                dismissSnack();
                action.onPress();
              }}
            />
          )}
        </Appear>
      </KeyboardStickyView>
    </View>
  );
}

/** A sheet covers the snackbar, so it repeats what is announced while it is open. */
export function SnackInSheet(): ReactNode {
  const snack = useStore(currentSnack);
  const [earlier] = useState(snack);
  if (!snack || snack === earlier) return null;
  return (
    <View style={styles.inSheet}>
      <Banner icon="information-circle" text={snack.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    top: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  inSheet: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  besidePlus: { paddingRight: space.gutter + extent.plus + space.md },
  snack: { minHeight: extent.plus, borderRadius: radius.card, backgroundColor: tone.control },
  text: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
});
