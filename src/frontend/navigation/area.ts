import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Store } from '../application/store';
import type { IconName } from '../components/common';
import type { BarTab } from '../components/layout/BottomBar';

export type TabRoutes = Record<'Home' | 'Habits' | 'Tasks' | 'Body' | 'Finance' | 'Community', undefined>;

// Each area adds its own routes to this interface, which types `useNavigation` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
      Onboarding: undefined;
    }
  }
}

export type Routes = ReactNavigation.RootParamList;

export interface RouteProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

export type Navigate = Pick<NavigationProp<Routes>, 'navigate'>;

export interface Shortcut {
  label: string;
  icon: IconName;
  open(navigation: Navigate, store: Store): void;
}

/** What one area of the app adds to the shell. */
export interface Area {
  /** Loads the code of its screens, which is kept off the start path. */
  preload?: () => Promise<unknown>;
  routes: { [Name in keyof Routes]?: ComponentType<RouteProps<Name>> };
  tab?: BarTab & { name: keyof TabRoutes; screen: ComponentType };
  /** A button in the header's pill. */
  headerButton?: Shortcut;
  /** An entry in the menu behind Home's plus. */
  quickAction?: Shortcut;
  homeSection?: ComponentType;
  /** Floats over every tab. */
  tabOverlay?: ComponentType;
}
