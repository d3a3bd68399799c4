import { buildEvent } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';

import { createServices } from './createServices';

const event = buildEvent({ occurredAt: '2024-01-05T10:00:00Z' });

async function fetchFirstEntry(device: FakeDevice) {
  const { body } = await createServices(device).archive.dayIndex.refreshCache();
  return body[0]!;
}

async function createDeviceWithCachedDay() {
  const device = await createFakeDevice({ events: [event] });
  const entry = await fetchFirstEntry(device);
  await createServices(device).archive.loadDay(entry);
  return { device, entry, archive: createServices(device).archive };
}

describe('loadDay', () => {
  test('sends no request while fileKey is unchanged', async () => {
    const { device, entry, archive } = await createDeviceWithCachedDay();
    device.server.requests = [];

    expect(await archive.loadDay(entry)).toEqual([event]);
    expect(device.server.requests).toEqual([]);
  });

  test('replaces a day whose fileKey changed', async () => {
    const { device, archive } = await createDeviceWithCachedDay();
    const corrected = { ...event, correctionNote: 'The position was wrong.' };
    device.server.data.events = [corrected];

    expect(await archive.loadDay(await fetchFirstEntry(device))).toEqual([corrected]);
  });

  test('returns the outdated copy when its replacement cannot be fetched', async () => {
    const { device, entry, archive } = await createDeviceWithCachedDay();
    device.server.failure = 'unreachable';

    expect(await archive.loadDay({ ...entry, fileKey: 'newer' })).toEqual([event]);
  });

  test('reads an uncached day from the cached feed while offline', async () => {
    const recentEvent = buildEvent();
    const device = await createFakeDevice({ events: [recentEvent] });
    const { archive, syncFeed } = createServices(device);
    const entry = await fetchFirstEntry(device);
    await syncFeed();
    device.server.failure = 'unreachable';

    expect(await archive.loadDay(entry)).toEqual([recentEvent]);
  });
});

describe('findEvent', () => {
  test('reads a cached day while offline', async () => {
    const { device, archive } = await createDeviceWithCachedDay();
    device.server.failure = 'unreachable';

    expect(await archive.findEvent(event.id)).toEqual({ status: 'found', event });
  });

  test('prefers a retraction to the cached copy', async () => {
    const { device, archive } = await createDeviceWithCachedDay();
    device.server.data.retractions = { [event.id]: 'Withdrawn.' };

    expect(await archive.findEvent(event.id)).toEqual({ status: 'retracted', note: 'Withdrawn.' });
  });
});
