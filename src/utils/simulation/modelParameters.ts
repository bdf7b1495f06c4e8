/** The figures of one market on one timeframe. Returns and gaps are logarithmic, per bar. */
export interface ModelParameters {
  /** The median first price of a set. */
  startPrice: number;
  /** The mean return from open to close. */
  drift: number;
  /** The share of the trend, a moving average of past return shocks, that survives a bar. */
  trendPersistence: number;
  /** The effect of the trend on the next return. It is negative where moves tend to reverse. */
  trendStrength: number;
  /** The extent to which falls are larger and rarer than rises. */
  skew: number;

  /** The approximate standard deviation of the return from open to close. */
  volatility: number;
  /** The standard deviation of the log-volatility component that lasts many bars. */
  slowVolatilityStd: number;
  slowVolatilityHalfLife: number;
  /** The standard deviation of the log-volatility component that lasts a few bars. */
  fastVolatilityStd: number;
  fastVolatilityHalfLife: number;
  /** The standard deviation of the log-volatility component that lasts one bar. */
  barVolatilityStd: number;
  /** The extent to which volatility rises in jumps and falls in small steps. */
  volatilitySkew: number;
  /** The weight of a fall in the next change of each lasting component, against its own noise. */
  slowLeverage: number;
  fastLeverage: number;
  /** The weight of a large move in either direction in the next change of the fast component. */
  sizeFeedback: number;

  /** The variance of the path inside a bar, relative to that of a Brownian bridge. */
  wickScale: number;
  /** The growth of that variance with the size of the body. */
  wickBodySlope: number;
  /** The share by which that variance is raised for the lower wick and cut for the upper. */
  lowerWickBias: number;
  /** The same for the wick at the open against the wick at the close. */
  openWickBias: number;
  /** The spread of wick lengths, relative to that of a Brownian bridge. */
  wickDispersion: number;
  wickCorrelation: number;
  /** A wick below this many bar volatilities is 0, so that the bar opens or closes at an extreme. */
  openWickCutoff: number;
  closeWickCutoff: number;
  /** The share of bars whose wicks turn back at the previous bar's high and low. */
  reflectionShare: number;

  /** The mean and the approximate standard deviation of the gap on a weekday's first bar. */
  gapMean: number;
  gapStd: number;
  /** The standard deviation of the logarithm of a gap's scale. 0 gives normal tails. */
  gapTail: number;
  zeroGapShare: number;
  weekendGapRatio: number;
  /** One scale within 1 ± this applies to all gaps of a set, as liquidity differs between years. */
  gapScaleRange: number;

  /** The bid-ask bounce between a 4H close and the next open of the same day, drawn like a gap. */
  bounceStd: number;
  bounceTail: number;
  zeroBounceShare: number;
}
