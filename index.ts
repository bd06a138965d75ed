import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './src/frontend/services/device';

const deviceServices = createDeviceServices();

registerRootComponent(() => createElement(App, { services: deviceServices }));
