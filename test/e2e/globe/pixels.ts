import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Point } from '@/models/map/mercator';

const CHANNEL_TOLERANCE = 40;

/** Returns the fraction of pixels that have hexColor, in a square of the screen around center. */
export async function getColorCoverage(
  page: Page,
  center: Point,
  sizePx: number,
  hexColor: string,
) {
  const [x, y] = [Math.round(center.x - sizePx / 2), Math.round(center.y - sizePx / 2)];
  const screenshot = await page.screenshot({ clip: { x, y, width: sizePx, height: sizePx } });
  const channels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const expected = Buffer.from(hexColor.slice(1), 'hex');
  let matchCount = 0;
  for (let offset = 0; offset < channels.length; offset += 3) {
    const isMatch = expected.every(
      (value, index) => Math.abs(channels[offset + index]! - value) <= CHANNEL_TOLERANCE,
    );
    if (isMatch) matchCount++;
  }
  return matchCount / sizePx ** 2;
}
