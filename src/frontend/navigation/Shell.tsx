import {
  DarkTheme,
  NavigationContainer,
  type Route,
  type Theme,
  getFocusedRouteNameFromRoute,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Snackbar } from '../components/feedback/Snackbar';
import { CrashGuard } from '../components/layout/CrashGuard';
import { useServices } from '../hooks/useRuntime';
import { useSelect } from '../hooks/useSelect';
import { t } from '../i18n';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RewardLayer } from '../screens/progress/RewardLayer';
import { UnsavedNotice } from '../screens/settings/UnsavedNotice';
import { tone } from '../theme';
import { AREAS } from './areas';
import { openAlertTarget } from './openAlertTarget';
import { TabShell } from './TabShell';
import { usePreloadedAreas } from './usePreloadedAreas';

const { Navigator, Screen } = createNativeStackNavigator();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: tone.accent,
    background: tone.page,
    card: tone.header,
    text: tone.text,
  },
};

// From iOS 26 a swipe anywhere goes back, which would take the swipes of calendars and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const PUSHED_ROUTES = AREAS.flatMap(({ routes }) => Object.entries(routes) as [string, ComponentType][]);

// Opening another record pushes a screen of its own, so nothing typed for one shows up in another.
const recordId = ({ params }: { params?: object }): string | undefined =>
  (params as { id?: string } | undefined)?.id;

const hasPlus = (route?: Route<string>): boolean =>
  route?.name === 'Tabs' && getFocusedRouteNameFromRoute(route) !== 'Community';

export function Shell(): ReactNode {
  const { alerts } = useServices();
  const navigation = useNavigationContainerRef();
  const isOnboarded = useSelect(({ profile }) => profile.createdAt !== null);
  const [isReady, setIsReady] = useState(false);
  usePreloadedAreas();

  useEffect(() => {
    if (isReady && isOnboarded) return alerts.onOpen((target) => openAlertTarget(navigation, target));
  }, [alerts, isOnboarded, isReady, navigation]);

  return (
    <RewardLayer>
      <UnsavedNotice />
      <NavigationContainer
        ref={navigation}
        theme={THEME}
        documentTitle={{ formatter: () => t('common.appName') }}
        onReady={() => setIsReady(true)}
      >
        <Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={({ children, route }) => (
            <CrashGuard isPushed={PUSHED_ROUTES.some(([name]) => name === route.name)}>{children}</CrashGuard>
          )}
          layout={({ children, state }) => (
            <>
              {children}
              <Snackbar besidePlus={hasPlus(state.routes[state.index])} />
            </>
          )}
        >
          {isOnboarded ? (
            <>
              <Screen name="Tabs" component={TabShell} />
              {PUSHED_ROUTES.map(([name, screen]) => (
                <Screen key={name} name={name} component={screen} getId={recordId} />
              ))}
            </>
          ) : (
            <Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Navigator>
      </NavigationContainer>
    </RewardLayer>
  );
}
