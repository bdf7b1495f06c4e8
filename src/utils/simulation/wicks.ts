import type { ModelParameters } from './modelParameters';
import type { RandomSource } from './randomSource';

export interface Wicks {
  upper: number;
  lower: number;
}

/** Returns -ln(1 - Φ(normal)), with a logistic approximation of the normal distribution Φ. */
function convertToExponential(normal: number): number {
  return Math.log1p(Math.exp(normal * (1.5976 + 0.070566 * normal * normal)));
}

/** Returns how far a Brownian bridge from 0 to `body` passes its endpoints on one side. */
function getBridgeOvershoot(body: number, variance: number, normal: number): number {
  const exponential = convertToExponential(normal);
  return (Math.sqrt(body * body + 2 * variance * exponential) - Math.abs(body)) / 2;
}

/** Draws both wicks of a bar. They and the signed `body` are in units of the bar's volatility. */
export function drawWicks(parameters: ModelParameters, body: number, random: RandomSource): Wicks {
  const { lowerWickBias, wickDispersion, wickCorrelation } = parameters;
  const openNormal = wickDispersion * random.drawNormal();
  const closeNormal =
    wickCorrelation * openNormal +
    Math.sqrt(1 - wickCorrelation * wickCorrelation) * wickDispersion * random.drawNormal();

  // A rising bar has its lower wick at the open, and a falling bar its upper wick.
  const isRising = body > 0;
  const bias = parameters.openWickBias + (isRising ? lowerWickBias : -lowerWickBias);
  const variance = parameters.wickScale * Math.exp(parameters.wickBodySlope * Math.abs(body));
  const openOvershoot = getBridgeOvershoot(body, variance * (1 + bias), openNormal);
  const closeOvershoot = getBridgeOvershoot(body, variance * (1 - bias), closeNormal);
  const openWick = openOvershoot < parameters.openWickCutoff ? 0 : openOvershoot;
  const closeWick = closeOvershoot < parameters.closeWickCutoff ? 0 : closeOvershoot;
  return isRising ? { upper: closeWick, lower: openWick } : { upper: openWick, lower: closeWick };
}

/**
 * Mirrors a wick's `extreme` at the previous bar's, if that lies in the outer half of the wick.
 * Real wicks stop just short of the previous extreme more often than just beyond it.
 */
export function reflectExtreme(extreme: number, bodyEdge: number, previousExtreme: number): number {
  const fractionOfWick = (previousExtreme - bodyEdge) / (extreme - bodyEdge);
  return fractionOfWick > 0.5 && fractionOfWick < 1 ? 2 * previousExtreme - extreme : extreme;
}
