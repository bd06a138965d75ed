import { BlurView } from 'expo-blur';
import { type ReactNode, memo } from 'react';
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

interface BarButtonProps extends Pick<BottomBarProps, 'onChoose'> {
  tab: BarTab;
  index: number;
  isActive: boolean;
}

const BarButton = memo(function BarButton({ tab, index, isActive, onChoose }: BarButtonProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={tab.title}
      aria-selected={isActive}
      onPress={() => onChoose(index)}
      style={[arrange.centre, styles.tab]}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} size={24} color={color} />
      {width / fontScale >= extent.narrow && (
        <Text kind="tiny" color={color}>
          {tab.title}
        </Text>
      )}
    </Touchable>
  );
});

export function BottomBar({ tabs, activeIndex, onChoose }: BottomBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <BlurView intensity={30} tint="dark" style={styles.blur}>
      <View style={[barLook, { paddingBottom: bottom }]}>
        <View role="tablist" style={[arrange.column, styles.tabs]}>
          {tabs.map((tab, index) => (
            <BarButton
              key={tab.title}
              tab={tab}
              index={index}
              isActive={index === activeIndex}
              onChoose={onChoose}
            />
          ))}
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
