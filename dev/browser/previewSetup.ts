import type { BillingScript } from '../billing.fake';
import type { StorageFaults } from '../storage.fake';

/** What a browser test or screenshot assigns to `window.previewSetup` before the app loads. */
export interface PreviewSetup {
  /** If set, the preview uses an in-memory storage with these entries instead of IndexedDB. */
  storageEntries?: Record<string, string>;
  storageFaults?: StorageFaults;
  billingScript?: Partial<BillingScript>;
  /** If set, random bytes are reproducible. */
  randomSeed?: number;
  /** If true, applying the appearance throws, which reaches the error boundary. */
  failsToRender?: boolean;
}

declare global {
  interface Window {
    previewSetup?: PreviewSetup;
  }
}
