/** The advance width of each label in points, in Inter SemiBold at the 11-point caption size. */
export const LABEL_TEXT_WIDTHS = {
  FVG: 23,
  OB: 16,
  'Order block': 63,
  'Buy-side liquidity': 94,
  'Sell-side liquidity': 93,
  BSL: 21,
  SSL: 21,
  'Equal highs': 62,
  'Equal lows': 58,
  EQH: 24,
  EQL: 22,
  Sweep: 37,
  Displacement: 73,
  Premium: 48,
  Discount: 48,
  PDH: 24,
  PDL: 22,
  PWH: 27,
  PWL: 25,
  'Week open': 61,
};

export type LabelText = keyof typeof LABEL_TEXT_WIDTHS;

export type MarkStyle =
  | 'bullishGap'
  | 'bearishGap'
  | 'bullishBlock'
  | 'bearishBlock'
  | 'liquidity'
  | 'sweep'
  | 'displacement'
  | 'dealingRange'
  | 'periodLevel'
  | 'daySeparator'
  | 'weekSeparator';

/** One shape of an overlay, in prices and in indexes of the closed candles. */
export interface OverlayMark {
  style: MarkStyle;
  startIndex: number;
  /** Null if the mark extends through the hidden slot. */
  endIndex: number | null;
  topPrice: number;
  bottomPrice: number;
  /** The first text that fits is drawn. */
  labelTexts: LabelText[];
  /** The side that faces away from later candles, where a label is most likely to fit. */
  outerSide: 'above' | 'below';
  /** The name for the screen reader, or null if the mark is not spoken. */
  spokenName: string | null;
}
