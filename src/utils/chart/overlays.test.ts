import * as fc from 'fast-check';
import { createCandles, createWalkArbitrary, QUIET_ROWS } from '../../../test/priceActionFixtures';
import { OVERLAY_KINDS } from '../settings';
import { computeChartFrame, convertIndexToX, convertXToIndex } from './chartFrame';
import { layOutLabels } from './overlayLabels';
import { buildOverlayPaths, positionMarks } from './overlayPaths';
import { computePriceRange, convertPriceToY } from './priceScale';
import { selectOverlayMarks } from './selectOverlayMarks';

const QUIET = [100, 102, 98, 100];

function selectMarks(candles, kinds = OVERLAY_KINDS) {
  const { t, o } = candles.at(-1);
  return selectOverlayMarks(candles.slice(0, -1), { t, o }, kinds);
}

/** The chart's sizes in windows of 320×568, 344×882 and 1194×834. */
const sizeArbitrary = fc.constantFrom(
  { width: 320, height: 215 },
  { width: 244, height: 620 },
  { width: 585, height: 660 },
);

const chartArbitrary = fc
  .tuple(createWalkArbitrary(27, 121), fc.constantFrom(26, 52, 80), sizeArbitrary)
  .map(([candles, contextLength, size]) => {
    const visibleCandles = candles.slice(0, -1).slice(-contextLength);
    const candleCount = visibleCandles.length;
    const open = candles.at(-1).o;
    const priceRange = computePriceRange(visibleCandles, open, 2);
    const frame = computeChartFrame({
      size,
      candleCount,
      priceRange,
      priceDecimals: 2,
      hasDateAxis: true,
    });
    const scale = { ...priceRange, height: frame.plotHeight };
    const marks = selectMarks(candles);
    const positionedMarks = positionMarks(marks, candles.length - 1 - candleCount, frame, scale);
    const labels = layOutLabels(positionedMarks, { visibleCandles, frame, scale });
    return { visibleCandles, open, frame, scale, marks, positionedMarks, labels };
  });

function checkCharts(checkChart) {
  fc.assert(fc.property(chartArbitrary, checkChart));
}

function doBoundsOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

describe('labels', () => {
  test('never overlap each other', () => {
    checkCharts(({ labels }) => {
      const overlappingLabels = labels.filter((label) =>
        labels.some((otherLabel) => otherLabel !== label && doBoundsOverlap(label, otherLabel)),
      );
      expect(overlappingLabels).toEqual([]);
    });
  });

  test('never cover a candle', () => {
    const ROUNDING_TOLERANCE = 1e-6;
    checkCharts(({ labels, visibleCandles, frame, scale }) => {
      const coveredCandles = visibleCandles.filter(({ h, l }, index) => {
        const candleBounds = {
          left: convertIndexToX(frame, index) - 0.4 * frame.candleSpacing,
          right: convertIndexToX(frame, index) + 0.4 * frame.candleSpacing,
          top: convertPriceToY(scale, h) + ROUNDING_TOLERANCE,
          bottom: convertPriceToY(scale, l) - ROUNDING_TOLERANCE,
        };
        return labels.some((label) => doBoundsOverlap(label, candleBounds));
      });
      expect(coveredCandles).toEqual([]);
    });
  });

  test('stay inside the plot and left of the slot', () => {
    checkCharts(({ labels, frame }) => {
      const outsideLabels = labels.filter(
        ({ left, right, top, bottom }) =>
          left < 0 || right > frame.slotLeft || top < 0 || bottom > frame.plotHeight,
      );
      expect(outsideLabels).toEqual([]);
    });
  });

  test('number more than four on an average chart with every overlay on', () => {
    const labelCounts = fc.sample(chartArbitrary, 50).map(({ labels }) => labels.length);
    expect(labelCounts.reduce((sum, count) => sum + count) / 50).toBeGreaterThan(4);
  });
});

test('paths contain finite numbers only', () => {
  checkCharts(({ positionedMarks, frame }) => {
    const paths = [...buildOverlayPaths(positionedMarks, frame.candleSpacing).values()];
    expect(paths.join('')).not.toMatch(/NaN|Infinity|undefined/);
  });
});

test.each([
  [/Gap$/, 2],
  [/^liquidity$/, 2],
  [/Block$/, 1],
])('each side of the open has at most as many %p marks as %i', (stylePattern, maximumCount) => {
  checkCharts(({ marks, open }) => {
    const sides = marks
      .filter(({ style }) => stylePattern.test(style))
      .map(({ topPrice, bottomPrice }) => (topPrice + bottomPrice) / 2 >= open);
    expect(sides.filter((isAbove) => isAbove).length).toBeLessThanOrEqual(maximumCount);
    expect(sides.filter((isAbove) => !isAbove).length).toBeLessThanOrEqual(maximumCount);
  });
});

test('the center of each candle, and of the slot, snaps to its own index', () => {
  checkCharts(({ frame }) => {
    const indexes = Array.from({ length: frame.candleCount + 1 }, (_, index) => index);
    const snappedIndexes = indexes.map((index) =>
      convertXToIndex(frame, convertIndexToX(frame, index)),
    );
    expect(snappedIndexes).toEqual(indexes);
  });
});

describe('liquidity', () => {
  function markSwingHighs(...highs) {
    const rows = highs.flatMap((high) => [[100, high, 100, 100], QUIET, QUIET]);
    return selectMarks(createCandles([...QUIET_ROWS, ...rows, QUIET]), ['liquidity']);
  }

  test('marks the two levels nearest to the open', () => {
    expect(markSwingHighs(110, 107, 104).map(({ topPrice }) => topPrice)).toEqual([104, 107]);
  });

  test('marks equal highs as one level', () => {
    expect(markSwingHighs(104, 103.9)).toMatchObject([
      { spokenName: 'Equal highs', topPrice: 104, startIndex: 14 },
    ]);
  });
});

test('the period levels are those before the hidden candle, also after a holiday', () => {
  const rows = Array.from({ length: 15 }, (_, day) => [100 + day, 101 + day, 99 + day, 100 + day]);
  const isTradingDay = (_candle, day) => day % 7 < 5 && day !== 11;
  const marks = selectMarks(createCandles(rows).filter(isTradingDay), ['periodLevels']);
  const levels = marks.filter(({ style }) => style === 'periodLevel');
  expect(levels.map(({ labelTexts, topPrice }) => [...labelTexts, topPrice])).toEqual([
    ['PWH', 111],
    ['PWL', 106],
    ['PDH', 111],
    ['PDL', 109],
  ]);
});

test('the week open is the open of its first candle', () => {
  const rows = Array.from({ length: 10 }, (_, day) => [100 + day, 101 + day, 99 + day, 100 + day]);
  expect(selectMarks(createCandles(rows), ['periodLevels'])).toContainEqual(
    expect.objectContaining({ spokenName: 'Week open', topPrice: 107 }),
  );
});
