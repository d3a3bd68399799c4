import { expect, type Page } from '@playwright/test';
import { buildEvent } from '@test/builders';

import { markerColors } from '@/constants/theme';

import { test } from './GlobePage';
import { getColorCoverage } from './pixels';

/** Returns the extension that can restore the context, once it is lost. */
function loseContext(page: Page) {
  return page.locator('canvas').evaluateHandle(async (canvas: HTMLCanvasElement) => {
    const extension = canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!;
    await new Promise((resolve) => {
      canvas.addEventListener('webglcontextlost', resolve);
      extension.loseContext();
    });
    return extension;
  });
}

function matchFailure(reason: string) {
  return { type: 'failure', reason: expect.stringContaining(reason) };
}

test('requests nothing from another origin', async ({ globe, context, baseURL }) => {
  const requestUrls: URL[] = [];
  context.on('request', (request) => requestUrls.push(new URL(request.url())));

  await globe.loadEvents([buildEvent()]);
  await expect.poll(() => requestUrls.join()).toContain('/basemap/hillshade/5/');

  expect(new Set(requestUrls.map((url) => url.origin))).toEqual(new Set([baseURL]));
});

test('draws its markers again after a lost context is restored', async ({ globe, page }) => {
  await globe.loadEvents([buildEvent()]);
  const center = await globe.getCenter(globe.getMarker('Impact:'));
  const extension = await loseContext(page);

  await extension.evaluate((handle) => handle.restoreContext());

  await expect.poll(() => getColorCoverage(page, center, 4, markerColors.impact)).toBe(1);
  expect(globe.receivedMessages).toEqual([{ type: 'ready' }]);
});

test('reports a lost context that is not restored', async ({ globe, page }) => {
  await globe.loadPage();

  await loseContext(page);

  await expect.poll(() => globe.receivedMessages.at(-1)).toEqual(matchFailure('context was lost'));
});

test('reports a browser without WebGL', async ({ globe, page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await globe.loadPage();

  expect(globe.receivedMessages).toEqual([matchFailure('WebGL')]);
});

test('reports a basemap that does not load', async ({ globe, context }) => {
  await context.route('**/basemap/**', (route) => route.fulfill({ status: 503 }));

  await globe.loadPage();

  expect(globe.receivedMessages[0]).toEqual(matchFailure('status 503'));
});

test('shows events when only the coarsest tile loads', async ({ globe, context }) => {
  await context.route(/\/basemap\/(?!0\/)/, (route) => route.abort());

  await globe.loadEvents([buildEvent()]);

  await expect(globe.getMarker('Impact:')).toBeVisible();
  expect(globe.receivedMessages).toEqual([{ type: 'ready' }]);
});

test('ignores a message of another protocol version', async ({ globe }) => {
  await globe.loadEvents([buildEvent({ title: 'A' })]);

  await globe.sendText(JSON.stringify({ version: 2, message: { type: 'setEvents', events: [] } }));

  expect(await globe.listMarkerNames()).toEqual(['Impact: A', 'Launch: A']);
});
