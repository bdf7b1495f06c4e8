import type { PathProps } from 'react-native-svg';
import type { MarkStyle } from '../../utils/chart/overlayMark';
import type { ColorName, Colors } from '../../utils/theme';

interface MarkPaint {
  /** The color of the shape and of its label. */
  color: ColorName;
  fillOpacity?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
}

export const MARK_PAINTS: Record<MarkStyle, MarkPaint> = {
  bullishGap: { color: 'bull', fillOpacity: 0.16 },
  bearishGap: { color: 'bear', fillOpacity: 0.16 },
  bullishBlock: { color: 'bull', strokeOpacity: 0.7 },
  bearishBlock: { color: 'bear', strokeOpacity: 0.7 },
  liquidity: { color: 'overlay', strokeOpacity: 1, strokeDasharray: [2, 2] },
  sweep: { color: 'overlay', strokeOpacity: 1 },
  displacement: { color: 'text', fillOpacity: 0.22 },
  dealingRange: { color: 'flat', fillOpacity: 0.11 },
  periodLevel: { color: 'textMuted', strokeOpacity: 0.5 },
  daySeparator: { color: 'textMuted', strokeOpacity: 0.08 },
  weekSeparator: { color: 'textMuted', strokeOpacity: 0.18 },
};

export function getMarkPathProps(style: MarkStyle, colors: Colors): PathProps {
  const { color, fillOpacity, strokeOpacity, strokeDasharray } = MARK_PAINTS[style];
  return fillOpacity === undefined
    ? { fill: 'none', stroke: colors[color], strokeOpacity, strokeDasharray }
    : { fill: colors[color], fillOpacity };
}
