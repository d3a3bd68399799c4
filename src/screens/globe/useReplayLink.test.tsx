import { buildEvent } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { launchApp, openLink } from '@test/launchApp';
import { screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn(), getLinkingURL: jest.fn() }));

const archivedEvent = buildEvent({ id: 'archived', occurredAt: '2024-01-03T10:00:00Z' });
const sameDayEvent = buildEvent({ id: 'same-day', occurredAt: '2024-01-03T11:00:00Z' });

async function launchWithArchive() {
  const device = await createFakeDevice({
    events: [archivedEvent, sameDayEvent, buildEvent()],
    retractions: { withdrawn: 'The outlet withdrew its report.' },
  });
  const { globe } = await launchApp(device);
  await globe.sendMessage({ type: 'ready' });
  return { device, globe };
}

test('a link that launches the app replays its event', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('groundtrack://replay/archived');

  const { globe } = await launchWithArchive();

  await waitFor(() => expect(globe.getPlayback()).toMatchObject({ eventId: 'archived' }));
});

test('a shared web link replays its event', async () => {
  const { device, globe } = await launchWithArchive();

  await openLink(`${device.server.url}/e/archived?utm_source=chat`);

  await waitFor(() => expect(globe.getPlayback()).toMatchObject({ eventId: 'archived' }));
});

test('a link to an uncached event loads its whole day', async () => {
  const { globe } = await launchWithArchive();

  await openLink('groundtrack://replay/archived');

  await waitFor(() => expect(globe.getEvents()).toEqual([archivedEvent, sameDayEvent]));
});

test('a link to a retracted event shows the note', async () => {
  await launchWithArchive();

  await openLink('groundtrack://replay/withdrawn');

  expect(await screen.findByText('The outlet withdrew its report.')).toBeOnTheScreen();
});

test('a link to an unknown event says so', async () => {
  await launchWithArchive();

  await openLink('groundtrack://replay/unknown');

  expect(await screen.findByText('Event not found')).toBeOnTheScreen();
});

test('a link opened offline says that the event is not saved', async () => {
  const { device } = await launchWithArchive();
  device.server.failure = 'unreachable';

  await openLink('groundtrack://replay/archived');

  expect(await screen.findByText('This event isn’t saved on your phone.')).toBeOnTheScreen();
});
