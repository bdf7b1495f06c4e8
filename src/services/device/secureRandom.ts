import { getRandomValues } from 'expo-crypto';
import type { SecureRandom } from '../services';

export const deviceSecureRandom: SecureRandom = {
  // expo-crypto's own getRandomBytes falls back to Math.random under a remote debugger.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
