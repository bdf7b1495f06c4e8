export interface MarkShape {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
  fill: string;
}

/** The mark's square view box. Its colors are the same in both color schemes. */
export const APP_MARK_SIZE = 64;
export const APP_MARK_BACKGROUND = '#151A22';

/** Two candles and the hidden slot with its open line. */
export const APP_MARK_SHAPES: readonly MarkShape[] = [
  { x: 16, y: 28, width: 2, height: 24, rx: 1, fill: '#FF6B7A' },
  { x: 12, y: 33, width: 10, height: 13, rx: 2, fill: '#FF6B7A' },
  { x: 30.5, y: 20, width: 2, height: 30, rx: 1, fill: '#2DD4A7' },
  { x: 26.5, y: 27, width: 10, height: 19, rx: 2, fill: '#2DD4A7' },
  { x: 41, y: 12, width: 12, height: 40, rx: 4, fill: '#FFB84D3D' },
  { x: 41, y: 25.5, width: 12, height: 3, rx: 1.5, fill: '#FFB84D' },
];
