import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import type { Services } from '../src/frontend/services/types';

/* eslint-disable @typescript-eslint/no-require-imports -- Each side's modules fail when the other side loads them. */
const devServices: Services =
  Platform.OS === 'web'
    ? require('./browser/services').createBrowserServices()
    : require('./phone').createPhoneServices();

registerRootComponent(() => <App services={devServices} />);
