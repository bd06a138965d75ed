import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { iconFont } from './src/frontend/components/common/Icon';
import { useLaunch } from './src/frontend/hooks/useLaunch';
import { writeNumbersWith } from './src/frontend/i18n';
import { createFormats } from './src/frontend/i18n/formats';
import { FormatsContext } from './src/frontend/i18n/useFormats';
import { Launched } from './src/frontend/navigation/Launched';
import type { Services } from './src/frontend/services/types';
import { tone, typefaces } from './src/frontend/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...typefaces, ...iconFont });
  const [formats] = useState(() => {
    const regional = createFormats(services.region);
    writeNumbersWith(regional.number);
    return regional;
  });
  const { launch, relaunch } = useLaunch(services);
  const isReady = launch !== undefined && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <FormatsContext value={formats}>
            <StatusBar style="light" />
            {isReady && <Launched services={services} launch={launch} relaunch={relaunch} />}
          </FormatsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: tone.page } });
