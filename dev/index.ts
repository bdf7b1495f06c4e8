import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/components/App';
import { deviceHaptics } from '../src/services/device/haptics';
import { deviceSecureRandom } from '../src/services/device/secureRandom';
import { deviceStorage } from '../src/services/device/storage';
import { deviceSystemUi } from '../src/services/device/systemUi';
import type { Services } from '../src/services/services';
import { createBrowserServices } from './browser/browserServices';

function createPhoneServices(): Services {
  return {
    storage: deviceStorage,
    secureRandom: deviceSecureRandom,
    haptics: deviceHaptics,
    systemUi: deviceSystemUi,
  };
}

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
