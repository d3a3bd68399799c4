import { buildEvent } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';
import { launchApp, pressControl } from '@test/launchApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createServices } from '@/services/createServices';

const event = buildEvent({ title: 'Port of Odesa attacked', occurredAt: '2024-01-03T10:00:00Z' });

async function openSearch(device: FakeDevice) {
  await launchApp(device);
  await pressControl('Search');
}

async function typeQuery(text: string) {
  await userEvent.type(await screen.findByLabelText('Search the archive'), text);
}

test('typing sends no request', async () => {
  const device = await createFakeDevice({ events: [event] });
  await launchApp(device);
  await screen.findByLabelText('Play');
  await pressControl('Search');
  await screen.findByText('Search 1 reported event');
  device.server.requests = [];

  await typeQuery('Odessa');

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

test('works offline after one use', async () => {
  const device = await createFakeDevice({ events: [event] });
  await createServices(device).search.loadSearch();
  device.server.failure = 'unreachable';
  await openSearch(device);

  await typeQuery('odesa');

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});

test('needs a connection before the first use', async () => {
  const device = await createFakeDevice();
  device.server.failure = 'unreachable';

  await openSearch(device);

  expect(await screen.findByText(/^Connect once/)).toBeOnTheScreen();
});

test('names the years that are missing offline', async () => {
  const device = await createFakeDevice({ events: [event] });
  await createServices(device).search.loadSearch();
  device.server.failure = 'unreachable';
  device.clock.setTime('2025-01-02T00:00:00Z');

  await openSearch(device);

  expect(await screen.findByText('Offline — results from 2025 are missing')).toBeOnTheScreen();
});

test('says so when nothing matches', async () => {
  await openSearch(await createFakeDevice({ events: [event] }));

  await typeQuery('submarine');

  expect(await screen.findByText('No matching reports')).toBeOnTheScreen();
});

test('a result opens Strike detail', async () => {
  await openSearch(await createFakeDevice({ events: [event] }));
  await typeQuery('odesa');

  await fireEvent.press(await screen.findByTestId('event-row'));

  expect(await screen.findByText(event.summary)).toBeOnTheScreen();
});
