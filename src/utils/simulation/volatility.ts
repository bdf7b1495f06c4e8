import type { ModelParameters } from './modelParameters';
import type { RandomSource } from './randomSource';

/** Draws the volatility of each bar, relative to the profile's `volatility`. */
export interface VolatilityProcess {
  drawRelativeVolatility(): number;
  /** Moves to the next bar. `returnShock` is the standard normal behind this bar's return. */
  advance(returnShock: number): void;
}

/** A first-order autoregressive process. */
interface Component {
  value: number;
  persistence: number;
  shockStd: number;
}

/** The lognormal tail would otherwise exceed the worst bars on record. */
const MAXIMUM_RELATIVE_VOLATILITY = 3.5;
const ABSOLUTE_NORMAL_MEAN = Math.sqrt(2 / Math.PI);
const ABSOLUTE_NORMAL_STD = Math.sqrt(1 - 2 / Math.PI);

function createComponent(std: number, halfLife: number, random: RandomSource): Component {
  const persistence = 0.5 ** (1 / halfLife);
  return {
    value: std * random.drawNormal(),
    persistence,
    shockStd: std * Math.sqrt(1 - persistence ** 2),
  };
}

function advanceComponent(component: Component, shock: number): void {
  component.value = component.persistence * component.value + component.shockStd * shock;
}

/** Log-volatility is the sum of a slow component, a fast component and noise on each bar. */
export function createVolatilityProcess(
  parameters: ModelParameters,
  random: RandomSource,
): VolatilityProcess {
  const { slowVolatilityStd, fastVolatilityStd, barVolatilityStd, volatilitySkew } = parameters;
  const { slowLeverage, fastLeverage, sizeFeedback } = parameters;
  const slow = createComponent(slowVolatilityStd, parameters.slowVolatilityHalfLife, random);
  const fast = createComponent(fastVolatilityStd, parameters.fastVolatilityHalfLife, random);
  // These divisors give each weighted sum of shocks a variance of 1.
  const slowNorm = Math.hypot(1, slowLeverage);
  const fastNorm = Math.hypot(1, fastLeverage, sizeFeedback);
  const skewNorm = Math.hypot(1, Math.SQRT2 * volatilitySkew);
  // Subtracting the variance of a normal exponent gives its exponential a mean square of 1.
  const variance = slowVolatilityStd ** 2 + fastVolatilityStd ** 2 + barVolatilityStd ** 2;

  function drawSkewedShock(): number {
    const normal = random.drawNormal();
    return (normal + volatilitySkew * (normal * normal - 1)) / skewNorm;
  }

  return {
    drawRelativeVolatility() {
      const logVolatility = slow.value + fast.value + barVolatilityStd * drawSkewedShock();
      return Math.min(Math.exp(logVolatility - variance), MAXIMUM_RELATIVE_VOLATILITY);
    },
    advance(returnShock) {
      const sizeShock = (Math.abs(returnShock) - ABSOLUTE_NORMAL_MEAN) / ABSOLUTE_NORMAL_STD;
      const slowShock = random.drawNormal() - slowLeverage * returnShock;
      const fastShock = drawSkewedShock() - fastLeverage * returnShock + sizeFeedback * sizeShock;
      advanceComponent(slow, slowShock / slowNorm);
      advanceComponent(fast, fastShock / fastNorm);
    },
  };
}
