import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { SecureRandom } from '../src/services/services';

export function createFakeSecureRandom(seed: number): SecureRandom {
  const generator = mersenne(seed);
  return {
    getRandomBytes: (byteCount) =>
      Uint8Array.from({ length: byteCount }, () => uniformInt(generator, 0, 255)),
  };
}
