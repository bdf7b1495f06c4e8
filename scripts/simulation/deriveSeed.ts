import { createHash } from 'node:crypto';

const SEED_DIGIT_COUNT = 32;

/** Derives the generator's seed for set `setIndex` from a `baseSeed` of any length. */
export function deriveSeed(baseSeed: string, setIndex: number): string {
  const digest = createHash('sha256').update(`${baseSeed}/${setIndex}`).digest('hex');
  return digest.slice(0, SEED_DIGIT_COUNT);
}
