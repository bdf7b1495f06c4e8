import type { Services } from '../services';
import { deviceFilePicker } from './filePicker';
import { deviceFileSharing } from './fileSharing';
import { deviceHaptics } from './haptics';
import { deviceLifecycle } from './lifecycle';
import { deviceSecureRandom } from './secureRandom';
import { deviceStorage } from './storage';
import { deviceSystemUi } from './systemUi';

/** The adapters that work in every build, Expo Go included. Billing requires a store build. */
export const DEVICE_SERVICES: Omit<Services, 'billing'> = {
  storage: deviceStorage,
  secureRandom: deviceSecureRandom,
  haptics: deviceHaptics,
  systemUi: deviceSystemUi,
  lifecycle: deviceLifecycle,
  filePicker: deviceFilePicker,
  fileSharing: deviceFileSharing,
};
