import { buildEvent, buildEvents, buildFront } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { getTimeHoursAgo } from '@test/fakes/FakeClock';
import { launchOnTab, pressControl, returnToForeground, syncDevice } from '@test/launchApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/models/calendar';

import { STUB_FAILURES } from '../../../dev/stubFeed/stubFeed';

const EMPTY_MESSAGE = 'No reported events in the last 72 hours';
const event = buildEvent({ occurredAt: getTimeHoursAgo(1) });

async function createSyncedDevice(events = [event]) {
  const device = await createFakeDevice({ events });
  await syncDevice(device);
  return device;
}

test('shows cached rows while the first request is pending', async () => {
  const device = await createSyncedDevice();
  device.server.requests = [];
  device.server.delayMs = 60_000;

  await launchOnTab('Feed', device);

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

test.each(STUB_FAILURES)(
  'shows cached rows and the banner after the failure "%s"',
  async (failure) => {
    const device = await createSyncedDevice();
    device.server.failure = failure;

    await launchOnTab('Feed', device);

    expect(await screen.findByText('Offline — last updated 12:00')).toBeOnTheScreen();
    expect(screen.getByText(event.title)).toBeOnTheScreen();
  },
);

test('adds the date to the offline banner for a cache from an earlier day', async () => {
  const device = await createSyncedDevice();
  device.server.failure = 'unreachable';
  device.clock.nowMs += 24 * HOUR_MS;

  await launchOnTab('Feed', device);

  expect(await screen.findByText('Offline — last updated 17 Jan 2024, 12:00')).toBeOnTheScreen();
});

describe('when the request fails without a cache', () => {
  async function launchWithFailure() {
    const device = await createFakeDevice({ events: [event] });
    device.server.failure = 'serverError';
    await launchOnTab('Feed', device);
    await screen.findByText('Couldn’t load the latest reports');
    return device;
  }

  test('does not show the empty state', async () => {
    await launchWithFailure();

    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  test.each([
    ['"Try again"', () => pressControl('Try again')],
    ['a return to the foreground', returnToForeground],
    [
      'a pull',
      () => act(() => screen.getByTestId('feed-list').props.refreshControl.props.onRefresh()),
    ],
  ])('loads the rows after %s', async (_, triggerRefresh) => {
    const device = await launchWithFailure();
    device.server.failure = null;

    await triggerRefresh();

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });

  test('loads the rows after a reconnection', async () => {
    const device = await launchWithFailure();
    device.server.failure = null;

    await act(device.emitReconnect);

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });
});

test('applies the 72 hour window again three hours later, while offline', async () => {
  const device = await createSyncedDevice([buildEvent({ occurredAt: getTimeHoursAgo(70) })]);
  device.server.failure = 'unreachable';
  await launchOnTab('Feed', device);
  await screen.findByTestId('event-row');

  device.clock.nowMs += 3 * HOUR_MS;
  await returnToForeground();

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('filters by front', async () => {
  const sudanEvent = buildEvent({ id: 'sudan', title: 'Shelling', theater: 'sudan' });
  await launchOnTab('Feed', await createSyncedDevice([event, sudanEvent]));

  await pressControl('Sudan');

  await waitFor(() => expect(screen.getByTestId('event-row')).toHaveTextContent(/^Shelling/));
});

test('names a stale front', async () => {
  const fronts = [buildFront(), buildFront({ id: 'sudan', staleSince: '2024-01-10T08:00:00Z' })];

  await launchOnTab('Feed', await createFakeDevice({ fronts }));

  expect(await screen.findByText('Not updated since 10 Jan 2024: Sudan')).toBeOnTheScreen();
});

test('shows markup in a title as text', async () => {
  const title = '<img src=x onerror=alert(1)> A & B';

  await launchOnTab('Feed', await createFakeDevice({ events: [buildEvent({ title })] }));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('mounts only the rows near the screen of 2,000 events', async () => {
  await launchOnTab('Feed', await createFakeDevice({ events: buildEvents(2000) }));

  expect((await screen.findAllByTestId('event-row')).length).toBeLessThan(30);
});
