import { del, get, keys, set } from 'idb-keyval';
import { deviceLifecycle } from '../../src/services/device/lifecycle';
import { deviceSecureRandom } from '../../src/services/device/secureRandom';
import type { KeyValueStorage, Services } from '../../src/services/services';
import { createFakeBilling, DEVELOPMENT_BILLING_SCRIPT } from '../billing.fake';
import { createFakeSecureRandom } from '../secureRandom.fake';
import { createFakeStorage } from '../storage.fake';
import { browserFilePicker } from './browserFilePicker';
import { browserFileSharing } from './browserFileSharing';
import type { PreviewSetup } from './previewSetup';

// AsyncStorage's web build uses localStorage, whose 5 MB quota is too small for imported files.
const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
};

/** Stand-ins for the phone APIs that a browser lacks. */
export function createBrowserServices(): Services {
  const setup: PreviewSetup = window.previewSetup ?? {};
  return {
    storage: setup.storageEntries
      ? createFakeStorage(setup.storageEntries, setup.storageFaults)
      : indexedDbStorage,
    secureRandom:
      setup.randomSeed === undefined
        ? deviceSecureRandom
        : createFakeSecureRandom(setup.randomSeed),
    lifecycle: deviceLifecycle,
    billing: createFakeBilling(setup.billingScript ?? DEVELOPMENT_BILLING_SCRIPT),
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    haptics: { signalResult() {} },
    systemUi: {
      setAppearance(appearance) {
        if (setup.failsToRender) throw new Error('previewSetup.failsToRender is true');
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
      setBackgroundColor(color) {
        document.body.style.backgroundColor = color;
      },
      hideSplashScreen() {},
    },
  };
}
