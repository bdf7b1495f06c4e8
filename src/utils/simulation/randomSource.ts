import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus, xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

export interface RandomSource {
  /** Returns a uniform number in [0, 1). */
  drawUniform(): number;
  /** Returns a normal number with mean 0 and standard deviation 1. */
  drawNormal(): number;
}

const HEX_DIGITS_PER_WORD = 8;
const TWO_PI = 2 * Math.PI;

/** Creates a deterministic source whose 128-bit state is the first 32 hex digits of `seed`. */
export function createRandomSource(seed: string): RandomSource {
  // The XOR with a valid state keeps a seed of zeros off the all-zero state, which outputs only 0.
  const state = xoroshiro128plus(0)
    .getState()
    .map((word, index) => {
      const digits = seed.slice(index * HEX_DIGITS_PER_WORD, (index + 1) * HEX_DIGITS_PER_WORD);
      return word ^ parseInt(`0${digits}`, 16);
    });
  const generator = xoroshiro128plusFromState(state);
  // Without the jump, seeds that differ in few bits would start with similar outputs.
  generator.jump();

  let spareNormal: number | null = null;

  return {
    drawUniform: () => uniformFloat32(generator),
    // The Box-Muller transform yields two independent normals from two uniforms.
    drawNormal() {
      if (spareNormal !== null) {
        const normal = spareNormal;
        spareNormal = null;
        return normal;
      }
      const radius = Math.sqrt(-2 * Math.log(1 - uniformFloat32(generator)));
      const angle = TWO_PI * uniformFloat32(generator);
      spareNormal = radius * Math.sin(angle);
      return radius * Math.cos(angle);
    },
  };
}
