import type { Services } from '../services';
import { deviceFilePicker } from './filePicker';
import { deviceFileSharing } from './fileSharing';
import { deviceHaptics } from './haptics';
import { deviceSecureRandom } from './secureRandom';
import { deviceStorage } from './storage';
import { deviceSystemUi } from './systemUi';

/** The adapters that work in every build, Expo Go included. */
export const DEVICE_SERVICES: Services = {
  storage: deviceStorage,
  secureRandom: deviceSecureRandom,
  haptics: deviceHaptics,
  systemUi: deviceSystemUi,
  filePicker: deviceFilePicker,
  fileSharing: deviceFileSharing,
};
