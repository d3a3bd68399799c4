import { buildEvent } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';
import { buildWidgetInfo, buildWidgetTree, listTexts, TEST_WIDGET_ID } from '@test/widgetTrees';
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { MINUTE_MS } from '@/models/calendar';
import { createServices } from '@/services/createServices';

import { createWidgetTaskHandler } from './widgetTaskHandler';

async function createDeviceWithCache(cacheAgeMinutes: number) {
  const device = await createFakeDevice({ events: [buildEvent({ title: 'Ship hit' })] });
  await createServices(device).syncFeed();
  device.clock.nowMs += cacheAgeMinutes * MINUTE_MS;
  return device;
}

/** Runs the handler with new services, as a headless start does, and returns the drawn texts. */
async function runTask(device: FakeDevice, widgetAction: WidgetTaskHandlerProps['widgetAction']) {
  const renderWidget = jest.fn();
  const handleTask = createWidgetTaskHandler(createServices(device));
  await handleTask({ widgetAction, widgetInfo: buildWidgetInfo('Ticker'), renderWidget });
  return renderWidget.mock.calls.flatMap(([element]) => listTexts(buildWidgetTree(element)));
}

test('draws the cached feed when the server is unreachable', async () => {
  const device = await createDeviceWithCache(30);
  device.server.failure = 'unreachable';

  expect(await runTask(device, 'WIDGET_UPDATE')).toContain('Ship hit');
});

test('syncs when the cache is 15 minutes old', async () => {
  const device = await createDeviceWithCache(15);

  await runTask(device, 'WIDGET_UPDATE');

  expect(device.server.requests).toHaveLength(2);
});

test('sends no request when the cache is 14 minutes old', async () => {
  const device = await createDeviceWithCache(14);

  await runTask(device, 'WIDGET_UPDATE');

  expect(device.server.requests).toHaveLength(1);
});

test('keeps the previous picture when storage cannot be read', async () => {
  const device = await createDeviceWithCache(0);
  device.storage.failsToRead = true;

  expect(await runTask(device, 'WIDGET_UPDATE')).toEqual([]);
});

test('removes the binding of a deleted widget and keeps its configuration', async () => {
  const device = await createFakeDevice();
  await createServices(device).widgets.bindWidget(TEST_WIDGET_ID, 'sudan');

  await runTask(device, 'WIDGET_DELETED');

  const snapshot = await createServices(device).widgets.loadSnapshot();
  expect(snapshot).toMatchObject({ bindings: [], configs: [{ frontId: 'sudan' }] });
});
