import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Appear, IconTile, Row, cardLook } from '../../../components/common';
import { PlusButton } from '../../../components/layout';
import { useBackButton } from '../../../hooks/useBackButton';
import { useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../navigation/area';
import { arrange, lift, radius, space, tone } from '../../../theme';

export function PlusMenu({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactNode {
  const navigation = useNavigation();
  const { store } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);

  useBackButton(isOpen ? () => setIsOpen(false) : undefined);
  useEffect(() => navigation.addListener('blur', () => setIsOpen(false)), [navigation]);

  return (
    <>
      {isOpen && (
        <Appear by="fade" style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Pressable aria-hidden tabIndex={-1} onPress={() => setIsOpen(false)} style={arrange.fill} />
        </Appear>
      )}
      <PlusButton label={t('home.quickActions')} expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        {isOpen && (
          <Appear by="rise" style={[cardLook.surface, styles.menu, lift.floating]}>
            {shortcuts.map(({ label, icon, open }) => (
              <Row
                key={label}
                title={label}
                leading={<IconTile name={icon} />}
                onPress={() => open(navigation, store)}
              />
            ))}
          </Appear>
        )}
      </PlusButton>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: tone.scrim },
  menu: { width: 232, paddingVertical: space.sm, borderRadius: radius.hero },
});
