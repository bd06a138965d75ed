import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../components/common';
import { Header, HeaderPill } from '../components/layout';
import { type BarTab, BottomBar } from '../components/layout/BottomBar';
import { CrashGuard } from '../components/layout/CrashGuard';
import { useRuntime } from '../hooks/useRuntime';
import type { TabRoutes } from './area';
import { AREAS } from './areas';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const TABS = AREAS.flatMap(({ tab }) => tab ?? []);
const HEADER_BUTTONS = AREAS.flatMap(({ headerButton }) => headerButton ?? []);
const OVERLAYS = AREAS.flatMap(({ tabOverlay }) => tabOverlay ?? []);

function TabHeader({ tab }: { tab: BarTab }): ReactNode {
  const navigation = useNavigation();
  const { store } = useRuntime();
  const buttons = HEADER_BUTTONS.map(({ label, icon, open }) => ({
    label,
    icon,
    onPress: () => open(navigation, store),
  }));
  return (
    <Header
      large
      title={tab.title}
      leading={<Icon name={tab.activeIcon} size={22} color="accent" />}
      trailing={<HeaderPill buttons={buttons} />}
    />
  );
}

function AreaBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const choose = (index: number): void => navigation.navigate(TABS[index]?.name ?? 'Home');
  return <BottomBar tabs={TABS} activeIndex={state.index} onChoose={choose} />;
}

const drawBar = (props: BottomTabBarProps): ReactNode => <AreaBar {...props} />;

export function TabShell(): ReactNode {
  return (
    <>
      <Navigator tabBar={drawBar} screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}>
        {TABS.map((tab) => (
          <Screen
            key={tab.name}
            name={tab.name}
            component={tab.screen}
            options={{ title: tab.title, header: () => <TabHeader tab={tab} /> }}
          />
        ))}
      </Navigator>
      {OVERLAYS.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </>
  );
}
