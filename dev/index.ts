import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/components/App';
import { DEVICE_SERVICES } from '../src/services/device/deviceServices';
import { createFakeBilling, DEVELOPMENT_BILLING_SCRIPT } from './billing.fake';
import { createBrowserServices } from './browser/browserServices';
import { installPreviewStyles } from './browser/previewStyles';

if (Platform.OS === 'web') installPreviewStyles();

const services =
  Platform.OS === 'web'
    ? createBrowserServices()
    : { ...DEVICE_SERVICES, billing: createFakeBilling(DEVELOPMENT_BILLING_SCRIPT) };

registerRootComponent(() => createElement(App, { services }));
