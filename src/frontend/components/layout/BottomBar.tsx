import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange, extent, radius, space } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../common';
import { barLook } from './Screen';

export interface BarTab {
  title: string;
  icon: IconName;
  activeIcon: IconName;
}

interface BottomBarProps {
  tabs: readonly BarTab[];
  activeIndex: number;
  onChoose: (index: number) => void;
}

export function BottomBar({ tabs, activeIndex, onChoose }: BottomBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const showsTitles = width / fontScale >= extent.narrow;
  return (
    <BlurView intensity={30} tint="dark" style={styles.blur}>
      <View style={[barLook, { paddingBottom: bottom }]}>
        <View role="tablist" style={[arrange.column, styles.tabs]}>
          {tabs.map(({ title, icon, activeIcon }, index) => {
            const isActive = index === activeIndex;
            const color = isActive ? 'accent' : 'muted';
            return (
              <Touchable
                key={title}
                role="tab"
                label={title}
                aria-selected={isActive}
                onPress={() => onChoose(index)}
                style={[arrange.centre, styles.tab]}
              >
                <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
                {showsTitles && (
                  <Text kind="tiny" color={color}>
                    {title}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  blur: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  tabs: { flexDirection: 'row', height: extent.tabBar, paddingHorizontal: space.sm },
  tab: { flexGrow: 1, minWidth: 50, gap: 3 },
});
