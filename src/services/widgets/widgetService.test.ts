import { buildEvent, buildFront } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';

import { FRONT_IDS } from '@/models/api';
import { findConfiguredFront } from '@/models/widgets/widgetSnapshot';

import { createServices } from '../createServices';

const STORED_CONFIG = {
  id: 'config-1',
  kind: 'map',
  frontId: 'sudan',
  createdAt: '2024-01-01T00:00:00.000Z',
};

function getLastSnapshot(device: FakeDevice) {
  return device.updateWidgets.mock.lastCall![0];
}

/** Returns a device whose version 1 storage binds widget 7 to a Sudan configuration. */
async function createConfiguredDevice(configs: unknown[] = [STORED_CONFIG]) {
  const device = await createFakeDevice({ fronts: FRONT_IDS.map((id) => buildFront({ id })) });
  const bindings = [{ widgetId: 7, configId: 'config-1' }];
  device.storage.items.set('widgetConfigs', JSON.stringify({ version: 1, data: configs }));
  device.storage.items.set('widgetBindings', JSON.stringify({ version: 1, data: bindings }));
  return device;
}

test('publishes the feed after a sync', async () => {
  const event = buildEvent();
  const device = await createFakeDevice({ events: [event] });

  await createServices(device).syncFeed();

  expect(getLastSnapshot(device).response?.body.events).toEqual([event]);
});

test('publishes the new fetch time after a 304', async () => {
  const device = await createFakeDevice();
  const { syncFeed } = createServices(device);
  await syncFeed();
  device.clock.setTime('2024-01-17T15:00:00Z');

  await syncFeed();

  expect(getLastSnapshot(device).response?.fetchedAtMs).toBe(device.clock.nowMs);
});

test('publishes outlines for the configured fronts and the gallery front only', async () => {
  const device = await createConfiguredDevice();

  await createServices(device).syncFeed();

  const outlinedFronts = getLastSnapshot(device).fronts.filter(({ outline }) => outline);
  expect(outlinedFronts.map(({ id }) => id)).toEqual(['ukraine', 'sudan']);
});

test('keeps an added configuration across a restart', async () => {
  const device = await createFakeDevice();

  await createServices(device).widgets.addConfig('sahel');

  expect(await createServices(device).widgets.configs.loadState()).toEqual([
    {
      id: expect.any(String),
      kind: 'map',
      frontId: 'sahel',
      createdAt: '2024-01-17T12:00:00.000Z',
    },
  ]);
});

test('adds one configuration for two concurrent requests', async () => {
  const { widgets } = createServices(await createFakeDevice());

  await Promise.all([widgets.addConfig('sahel'), widgets.addConfig('sahel')]);

  expect(await widgets.configs.loadState()).toHaveLength(1);
});

test('keeps the id of a configuration whose front changes', async () => {
  const device = await createConfiguredDevice();

  await createServices(device).widgets.setConfigFront('config-1', 'myanmar');

  expect(findConfiguredFront(getLastSnapshot(device), 'config-1')?.id).toBe('myanmar');
});

test('replaces the binding of a widget that is bound again', async () => {
  const device = await createConfiguredDevice();

  await createServices(device).widgets.bindWidget(7, 'sahel');

  const snapshot = getLastSnapshot(device);
  const boundFronts = snapshot.bindings.map(({ configId }) =>
    findConfiguredFront(snapshot, configId),
  );
  expect(boundFronts).toMatchObject([{ id: 'sahel' }]);
});

test('skips a corrupt stored configuration and keeps the others', async () => {
  const device = await createConfiguredDevice([{ frontId: 'atlantis' }, STORED_CONFIG]);

  expect(await createServices(device).widgets.configs.loadState()).toEqual([STORED_CONFIG]);
});

test('publishes nothing when the configurations cannot be read', async () => {
  const device = await createConfiguredDevice();
  device.storage.failsToRead = true;

  await createServices(device).syncFeed();

  expect(device.updateWidgets).not.toHaveBeenCalled();
});

test('keeps a stored change when publishing fails', async () => {
  const device = await createFakeDevice();
  device.updateWidgets.mockRejectedValue(new Error('Module is not linked'));
  const { widgets } = createServices(device);

  await widgets.addConfig('sahel');

  expect(await widgets.configs.loadState()).toHaveLength(1);
});
