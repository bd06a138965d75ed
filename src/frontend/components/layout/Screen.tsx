import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { arrange, radius, space, tone } from '../../theme';
import { IconButton } from '../common';
import { Header } from './Header';

export const barLook = StyleSheet.create({
  bar: {
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    borderTopWidth: 1,
    borderColor: tone.hairline,
    backgroundColor: tone.bar,
  },
}).bar;

/** A screen's main buttons, at the bottom and above the keyboard. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={barLook}>
      <View style={[arrange.column, arrange.tiles, styles.actions, { marginBottom: bottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** At the header's right. */
  trailing?: ReactNode;
  actions?: ReactNode;
}

/** The frame of every pushed screen. Its child is a `Body`, `FormBody` or `ListBody`. */
export function Screen({ title, trailing, actions, children }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const back = (
    <IconButton look="outlined" icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
  );
  return (
    <View style={arrange.fill}>
      <Header title={title} leading={back} trailing={trailing} />
      {children}
      {actions && <ActionBar>{actions}</ActionBar>}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: space.gutter, paddingVertical: 14 } });
