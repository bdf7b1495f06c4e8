import { range } from 'd3-array';
import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import { getElement } from '../../src/utils/arrays';
import { SIMULATED_CANDLE_COUNT } from '../../src/utils/simulation/generateCandles';
import { INSTRUMENTS } from '../../src/utils/simulation/instruments';
import type { ModelParameters } from '../../src/utils/simulation/modelParameters';
import type { FittedProfile } from '../../src/utils/simulation/profiles';
import { createRandomSource } from '../../src/utils/simulation/randomSource';
import { simulateCandles } from '../../src/utils/simulation/simulateCandles';
import { drawStartMs, scheduleBars } from '../../src/utils/simulation/tradingCalendar';
import { deriveSeed } from './deriveSeed';
import { createInitialProfile, getParameterBounds } from './initialProfile';
import type { MarketPair } from './marketSeries';
import { measureBars, type MeasuredBar } from './measuredBars';
import { createResidualFunction } from './momentDistance';

const SET_COUNT = 240;
/** Derivatives need one evaluation for each parameter, and tolerate a smaller sample. */
const DERIVATIVE_SET_COUNT = 20;
const DERIVATIVE_STEP = 0.25;
const ITERATION_COUNT = 6;
/** Pulls each parameter toward its initial value, which settles those that the data leaves open. */
const PRIOR_WEIGHT = 0.08;

/** Maps `value` from the interval `bounds` to the real line, where the optimizer works. */
function toLogit(value: number, [minimum, maximum]: [number, number]): number {
  return Math.log((value - minimum) / (maximum - value));
}

function fromLogit(logit: number, [minimum, maximum]: [number, number]): number {
  return minimum + (maximum - minimum) / (1 + Math.exp(-logit));
}

/** Fits by the simulated method of moments. Every evaluation uses the same random numbers. */
export function fitProfile(
  { presetKey, timeframe }: MarketPair,
  realBars: readonly MeasuredBar[],
): FittedProfile {
  const instrument = INSTRUMENTS[presetKey];
  const { seasonality, parameters: initialParameters } = createInitialProfile(presetKey, realBars);
  const freeParameters = Object.entries(getParameterBounds(initialParameters)).map(
    ([name, bounds]) => ({ name: name as keyof ModelParameters, bounds }),
  );
  const initialLogits = freeParameters.map(({ name, bounds }) =>
    toLogit(initialParameters[name], bounds),
  );
  const seeds = range(SET_COUNT).map((setIndex) => deriveSeed('fit', setIndex));
  const startMs = drawStartMs(createRandomSource(getElement(seeds, 0)));
  const bars = scheduleBars(instrument.calendar, timeframe, startMs, SIMULATED_CANDLE_COUNT);
  const computeMomentResiduals = createResidualFunction(realBars);

  function createParameters(logits: readonly number[]): ModelParameters {
    const parameters = { ...initialParameters };
    freeParameters.forEach(({ name, bounds }, index) => {
      parameters[name] = fromLogit(getElement(logits, index), bounds);
    });
    return parameters;
  }

  function computeResiduals(logits: readonly number[], setCount: number): number[] {
    const profile = { ...instrument, seasonality, parameters: createParameters(logits) };
    const sets = seeds
      .slice(0, setCount)
      .map((seed) => measureBars(simulateCandles(profile, bars, createRandomSource(seed)), bars));
    return [
      ...computeMomentResiduals(sets),
      ...logits.map((logit, index) => PRIOR_WEIGHT * (logit - getElement(initialLogits, index))),
    ];
  }

  /** Returns the derivatives of all residuals with respect to each logit. */
  function computeDerivatives(logits: readonly number[]): number[][] {
    const baseResiduals = computeResiduals(logits, DERIVATIVE_SET_COUNT);
    return logits.map((logit, logitIndex) =>
      computeResiduals(logits.with(logitIndex, logit + DERIVATIVE_STEP), DERIVATIVE_SET_COUNT).map(
        (residual, index) => (residual - getElement(baseResiduals, index)) / DERIVATIVE_STEP,
      ),
    );
  }

  // The library fits a curve y(x). Here x is the index of a residual and every y is 0.
  const residualIndexes = range(computeResiduals(initialLogits, 1).length);
  // It evaluates each point twice.
  const cachedResiduals = new Map<string, number[]>();
  const { parameterValues } = levenbergMarquardt(
    { x: residualIndexes, y: residualIndexes.map(() => 0) },
    (logits) => {
      const key = logits.join();
      const residuals = cachedResiduals.get(key) ?? computeResiduals(logits, SET_COUNT);
      cachedResiduals.set(key, residuals);
      return (residualIndex) => getElement(residuals, residualIndex);
    },
    {
      initialValues: initialLogits,
      maxIterations: ITERATION_COUNT,
      jacobianFunction: (logits) => {
        const derivatives = computeDerivatives(logits);
        return (residualIndex) => derivatives.map((column) => getElement(column, residualIndex));
      },
      damping: 0.3,
      dampingStepDown: 3,
      dampingStepUp: 5,
    },
  );
  return { parameters: createParameters(parameterValues), seasonality };
}
