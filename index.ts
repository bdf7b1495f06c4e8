import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/components/App';
import { createDeviceBilling } from './src/services/device/billing';
import { DEVICE_SERVICES } from './src/services/device/deviceServices';

const services = { ...DEVICE_SERVICES, billing: createDeviceBilling() };

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
