import type { AppStateStatus } from 'react-native';
import type { Settings } from '../utils/settings';
import type { Billing } from './billing';
import type { FilePicker } from './filePicker';
import type { FileSharing } from './fileSharing';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecureRandom {
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface Haptics {
  signalResult(isCorrect: boolean): void;
}

export interface SystemUi {
  /** Makes native controls follow the appearance setting. */
  setAppearance(appearance: Settings['appearance']): void;
  /** Sets the color behind the React root view, which shows during a rotation. */
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}

export interface AppLifecycle {
  getState(): AppStateStatus;
  /** Calls `listener` after each change of the state. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}

/** The app's I/O boundary. Each entry point passes its own implementations to App. */
export interface Services {
  storage: KeyValueStorage;
  secureRandom: SecureRandom;
  haptics: Haptics;
  systemUi: SystemUi;
  lifecycle: AppLifecycle;
  billing: Billing;
  filePicker: FilePicker;
  fileSharing: FileSharing;
}
