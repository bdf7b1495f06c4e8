// A statistic that is undefined, such as the mean of no values, is 0.

export function computeMean(values: readonly number[]): number {
  let total = 0;
  for (const value of values) total += value;
  return values.length === 0 ? 0 : total / values.length;
}

export function computeShare<Value>(
  values: readonly Value[],
  predicate: (value: Value, index: number) => boolean,
): number {
  let count = 0;
  values.forEach((value, index) => {
    if (predicate(value, index)) count += 1;
  });
  return values.length === 0 ? 0 : count / values.length;
}

function computeCovariance(left: readonly number[], right: readonly number[]): number {
  const leftMean = computeMean(left);
  const rightMean = computeMean(right);
  let total = 0;
  for (let index = 0; index < left.length; index += 1) {
    total += ((left[index] ?? 0) - leftMean) * ((right[index] ?? 0) - rightMean);
  }
  return left.length === 0 ? 0 : total / left.length;
}

export function computeStd(values: readonly number[]): number {
  return Math.sqrt(computeCovariance(values, values));
}

export function computeCorrelation(left: readonly number[], right: readonly number[]): number {
  const scale = computeStd(left) * computeStd(right);
  return scale === 0 ? 0 : computeCovariance(left, right) / scale;
}

/** Correlates each of `leading` with the value of `following` that comes `lag` bars later. */
export function computeLaggedCorrelation(
  leading: readonly number[],
  following: readonly number[],
  lag: number,
): number {
  return computeCorrelation(leading.slice(0, -lag), following.slice(lag));
}

/** Returns the skewness for `order` 3 and the kurtosis for `order` 4. */
export function computeStandardizedMoment(values: readonly number[], order: number): number {
  const mean = computeMean(values);
  const std = computeStd(values);
  return std === 0 ? 0 : computeMean(values.map((value) => ((value - mean) / std) ** order));
}
