import { chromium, type ViewportSize } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../scripts/chromium';
import { PHONE_SIZES } from '../preview/phoneSizes';
import { SAMPLE_FRONTS } from '../samples/sampleFronts';
import type { StackUrls } from '../stack/temporaryStack';
import { startStubFeed } from '../stubFeed/stubFeed';
import { downloadArchive } from './archiveDownload';
import { ScreenDriver, type ScreenStates } from './ScreenDriver';
import { FEED_STATES } from './states/feedStates';
import { GLOBE_STATES, WEBSITE_STATES } from './states/globeStates';
import { SETTINGS_STATES } from './states/settingsStates';
import { WIDGET_STATES } from './states/widgetStates';

/** A time at which the editorial records fill the 72 hour feed. */
const NOW_MS = Date.parse('2026-12-28T20:00:00Z');
const ANIMATION_DELAY_MS = 2500;
const WEBSITE_SIZES = { large: PHONE_SIZES.large, desktop: { width: 1440, height: 900 } };

interface Screenshot {
  name: string;
  viewport: ViewportSize;
  prepareState: ScreenStates[string];
}

function listScreenshots(states: ScreenStates, sizes: Record<string, ViewportSize>): Screenshot[] {
  return Object.entries(sizes).flatMap(([sizeName, viewport]) =>
    Object.entries(states).map(([stateName, prepareState]) => ({
      name: `${sizeName}/${stateName}`,
      viewport,
      prepareState,
    })),
  );
}

/** Writes screenshots/{size}/{state}.png for each name that matches namePattern. */
export async function captureScreenshots(urls: StackUrls, namePattern: RegExp): Promise<void> {
  const screenshots = [
    ...listScreenshots(
      { ...GLOBE_STATES, ...FEED_STATES, ...SETTINGS_STATES, ...WIDGET_STATES },
      PHONE_SIZES,
    ),
    ...listScreenshots(WEBSITE_STATES, WEBSITE_SIZES),
  ].filter(({ name }) => namePattern.test(name));
  const archive = await downloadArchive(urls.serverUrl);
  const events = archive.events.filter(({ occurredAt }) => Date.parse(occurredAt) <= NOW_MS);
  const data = { events, straits: archive.straits, fronts: SAMPLE_FRONTS };
  const browser = await chromium.launch(getChromiumLaunchOptions());

  for (const { name, viewport, prepareState } of screenshots) {
    const stub = await startStubFeed({ data, getNowMs: () => NOW_MS });
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor: 2,
      timezoneId: 'Europe/Vienna',
      locale: 'en-GB',
    });
    // One offset keeps the app and the globe's frame on the same clock.
    await page.addInitScript(
      `{ const getRealNow = Date.now; Date.now = () => getRealNow() + ${NOW_MS - Date.now()}; }`,
    );
    try {
      await prepareState(new ScreenDriver(page, stub, urls));
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.png` });
      console.log(`screenshots/${name}.png`);
    } catch (error) {
      console.error(`Cannot capture "${name}": ${String(error)}`);
      process.exitCode = 1;
    }
    await page.close();
    stub.stopServer();
  }
  await browser.close();
}
