import { buildEvent } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { launchApp, launchOnTab } from '@test/launchApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/models/calendar';

const event = buildEvent();

test('an event notification replays its event', async () => {
  const device = await createFakeDevice({ events: [event] });
  const { globe } = await launchApp(device);
  await globe.sendMessage({ type: 'ready' });

  await act(() => device.notifier.tapNotification({ type: 'event', event }));

  await waitFor(() => expect(globe.getPlayback()).toMatchObject({ eventId: event.id }));
});

test.each([
  ['feed', 'No reported events in the last 72 hours'],
  ['theaters', 'Straits'],
] as const)('a notification with the target "%s" opens that tab', async (type, expectedText) => {
  const device = await createFakeDevice();
  await launchOnTab('Settings', device);

  await act(() => device.notifier.tapNotification({ type }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a cold start four days later, offline, opens the card from the notification', async () => {
  const device = await createFakeDevice();
  device.clock.nowMs += 4 * DAY_MS;
  device.server.failure = 'unreachable';
  device.notifier.launchTarget = { type: 'event', event };

  await launchApp(device);

  expect(await screen.findByText(event.summary)).toBeOnTheScreen();
});
