import { buildEvent, buildEvents } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';

import { STUB_FAILURES } from '../../dev/stubFeed/stubFeed';
import { createServices } from './createServices';
import { createSyncFeed } from './syncFeed';

const event = buildEvent();

async function createSyncedDevice(events = [event]) {
  const device = await createFakeDevice({ events });
  await createServices(device).syncFeed();
  return device;
}

async function readStoredEvents(device: FakeDevice) {
  const { feed } = createServices(device);
  await feed.loadCache();
  return feed.store.getState().response?.body.events;
}

test('revalidates with the stored ETag after a restart', async () => {
  const device = await createSyncedDevice();

  const feed = await createServices(device).syncFeed();

  expect(device.server.requests.map(({ status }) => status)).toEqual([200, 304]);
  expect(feed.events).toEqual([event]);
});

test('overlapping callers share one request', async () => {
  const device = await createFakeDevice();
  const { syncFeed } = createServices(device);

  await Promise.all([syncFeed(), syncFeed()]);

  expect(device.server.requests).toHaveLength(1);
});

describe('keeps the cached events', () => {
  test.each(STUB_FAILURES)('after the failure "%s"', async (failure) => {
    const device = await createSyncedDevice();
    device.server.failure = failure;

    await expect(createServices(device).syncFeed()).rejects.toThrow();

    expect(await readStoredEvents(device)).toEqual([event]);
  });

  test('when every fetched event is malformed', async () => {
    const device = await createSyncedDevice();
    device.server.data.events = [buildEvent({ severity: 9 })];

    await expect(createServices(device).syncFeed()).rejects.toThrow('malformed');

    expect(await readStoredEvents(device)).toEqual([event]);
  });

  test('when the response takes longer than 10 s', async () => {
    const device = await createSyncedDevice();
    device.server.data.events = [];
    device.server.delayMs = 15_000;

    await expect(createServices(device).syncFeed()).rejects.toThrow('timed out after 10000 ms');

    expect(await readStoredEvents(device)).toEqual([event]);
  });
});

describe('consumers', () => {
  test('run after a 304', async () => {
    const device = await createSyncedDevice();
    const consumeFeed = jest.fn().mockResolvedValue(undefined);

    await createSyncFeed(createServices(device).feed, [consumeFeed], device.logWarning)();

    expect(consumeFeed).toHaveBeenCalledWith(expect.objectContaining({ events: [event] }));
  });

  test('run after an earlier consumer fails', async () => {
    const device = await createSyncedDevice();
    const consumers = [
      jest.fn().mockRejectedValue(new Error('failure')),
      jest.fn().mockResolvedValue(undefined),
    ];

    await createSyncFeed(createServices(device).feed, consumers, device.logWarning)();

    expect(consumers[1]).toHaveBeenCalled();
  });
});

describe('a feed above the storage budget', () => {
  const events = buildEvents(2000, { summary: 'x'.repeat(1000) });

  test('is stored within Android’s 2 MB row limit', async () => {
    const device = await createSyncedDevice(events);

    expect(device.storage.items.get('feed')?.length).toBeLessThan(2_000_000);
  });

  test('is fetched whole again after a restart', async () => {
    const device = await createSyncedDevice(events);

    expect((await createServices(device).syncFeed()).events).toHaveLength(2000);
  });
});
