import { createFakeBilling } from '../dev/billing.fake';
import { createStorageEntries, type DemoData } from '../dev/demoData';
import { createFakeSecureRandom } from '../dev/secureRandom.fake';
import { createFakeStorage } from '../dev/storage.fake';
import { createFakeLifecycle } from './fakeLifecycle';

/** Without `data`, the storage is that of a new installation. */
export function createFakeServices(data?: DemoData) {
  return {
    storage: createFakeStorage(data && createStorageEntries(data)),
    secureRandom: createFakeSecureRandom(1),
    lifecycle: createFakeLifecycle(),
    billing: createFakeBilling(),
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileSharing: { shareCsv: jest.fn().mockResolvedValue(undefined) },
    haptics: { signalResult: jest.fn() },
    systemUi: {
      setAppearance: jest.fn(),
      setBackgroundColor: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
