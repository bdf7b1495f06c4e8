import { chromium } from '@playwright/test';
import { APP_MARK_BACKGROUND, APP_MARK_SHAPES, APP_MARK_SIZE } from '../src/utils/appMark';
import { findChromium } from './findChromium';

const IMAGE_SIZE = 1024;

interface IconSpecification {
  /** The margin around the mark, in view box units. */
  margin: number;
  /** The corner radius of the background. Null for a transparent background. */
  backgroundRadius: number | null;
}

// An Android launcher can crop an adaptive icon to the central circle of 66 of its 108 units.
// A themed icon uses only the alpha channel, so one image is both layers.
const ICONS_BY_NAME: Record<string, IconSpecification> = {
  icon: { margin: 0, backgroundRadius: 0 },
  'adaptive-icon': { margin: 18, backgroundRadius: null },
  'splash-icon': { margin: 16, backgroundRadius: 16 },
};

function buildSvg({ margin, backgroundRadius }: IconSpecification): string {
  const background = {
    x: 0,
    y: 0,
    width: APP_MARK_SIZE,
    height: APP_MARK_SIZE,
    fill: APP_MARK_BACKGROUND,
  };
  const shapes =
    backgroundRadius === null
      ? APP_MARK_SHAPES
      : [{ ...background, rx: backgroundRadius }, ...APP_MARK_SHAPES];
  const rectangles = shapes.map(
    ({ x, y, width, height, rx, fill }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${fill}"/>`,
  );
  const viewSize = APP_MARK_SIZE + 2 * margin;
  return `<svg style="position:fixed;inset:0" viewBox="${-margin} ${-margin} ${viewSize} ${viewSize}">${rectangles.join('')}</svg>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, specification] of Object.entries(ICONS_BY_NAME)) {
    await page.setContent(buildSvg(specification));
    // The App Store rejects an icon with an alpha channel.
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void buildIcons();
