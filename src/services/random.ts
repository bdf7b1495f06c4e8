import type { SecureRandom } from './services';

const SEED_BYTE_COUNT = 16;
const ID_BYTE_COUNT = 8;
const FRACTION_BYTE_COUNT = 4;

function generateHex(secureRandom: SecureRandom, byteCount: number): string {
  const bytes = secureRandom.getRandomBytes(byteCount);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function generateSeed(secureRandom: SecureRandom): string {
  return generateHex(secureRandom, SEED_BYTE_COUNT);
}

export function generateId(secureRandom: SecureRandom): string {
  return generateHex(secureRandom, ID_BYTE_COUNT);
}

/** Returns a uniform number in [0, 1). */
export function generateFraction(secureRandom: SecureRandom): number {
  return parseInt(generateHex(secureRandom, FRACTION_BYTE_COUNT), 16) / 256 ** FRACTION_BYTE_COUNT;
}
