import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/components/App';
import { deviceHaptics } from './src/services/device/haptics';
import { deviceSecureRandom } from './src/services/device/secureRandom';
import { deviceStorage } from './src/services/device/storage';
import { deviceSystemUi } from './src/services/device/systemUi';
import type { Services } from './src/services/services';

const services: Services = {
  storage: deviceStorage,
  secureRandom: deviceSecureRandom,
  haptics: deviceHaptics,
  systemUi: deviceSystemUi,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
