import { buildEvent, buildFront } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { getTimeHoursAgo } from '@test/fakes/FakeClock';
import { launchApp, openTab, pressControl, syncDevice } from '@test/launchApp';
import { screen, waitFor } from '@testing-library/react-native';

const recentEvent = buildEvent({ id: 'recent', title: 'Recent', occurredAt: getTimeHoursAgo(1) });

test('check 2: of cached events 73 h and 1 h old, Feed shows only the 1 h event', async () => {
  const oldEvent = buildEvent({ id: 'old', title: 'Old', occurredAt: getTimeHoursAgo(73) });
  const device = await createFakeDevice({ events: [oldEvent, recentEvent] });
  device.clock.setTime(getTimeHoursAgo(1));
  await syncDevice(device);
  device.clock.setTime(getTimeHoursAgo(0));
  device.server.failure = 'unreachable';
  await launchApp(device);

  await openTab('Feed');

  expect(await screen.findAllByTestId('event-row')).toHaveLength(1);
  expect(screen.getByText('1 h')).toBeOnTheScreen();
});

describe('check 8: tapping a Feed row', () => {
  async function openStrikeDetail() {
    const { globe } = await launchApp(await createFakeDevice({ events: [recentEvent] }));
    await globe.sendMessage({ type: 'ready' });
    await openTab('Feed');
    await pressControl(/^Recent/);
    return globe;
  }

  test('check 8: Strike detail shows a framed map', async () => {
    await openStrikeDetail();

    expect(await screen.findByTestId('outline-map')).toBeOnTheScreen();
  });

  test('check 8: "Replay on globe" switches to Globe and animates the event', async () => {
    const globe = await openStrikeDetail();

    await pressControl('Replay on globe');

    expect(await screen.findByLabelText('Pause')).toBeOnTheScreen();
    await waitFor(() =>
      expect(globe.getPlayback()).toMatchObject({
        eventId: 'recent',
        startedAtMs: expect.any(Number),
      }),
    );
  });
});

describe('check 9: airplane mode after one sync', () => {
  async function launchOffline() {
    const archivedEvent = buildEvent({ id: 'archived', occurredAt: '2024-01-12T10:00:00Z' });
    const device = await createFakeDevice({ events: [archivedEvent, recentEvent] });
    await syncDevice(device);
    device.server.failure = 'unreachable';
    await launchApp(device);
  }

  test('check 9: Feed shows the cached rows with the offline banner', async () => {
    await launchOffline();

    await openTab('Feed');

    expect(await screen.findByText('Offline — last updated 12:00')).toBeOnTheScreen();
    expect(screen.getByText('Recent')).toBeOnTheScreen();
  });

  test('check 9: an uncached archive day says "Needs a connection"', async () => {
    await launchOffline();

    await pressControl('12 Jan 2024, 1 event');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });
});

// The server computes the trend, and its own tests cover these counts.
test('check 11: a front with counts 2,2,2 then 4,5,4 shows "rising"', async () => {
  const front = buildFront({ counts7d: [0, 2, 2, 2, 4, 5, 4], trend: 'rising' });
  await launchApp(await createFakeDevice({ fronts: [front] }));

  await openTab('Theaters');

  expect(await screen.findByText('rising')).toBeOnTheScreen();
  expect(screen.getByText('13 vs 6')).toBeOnTheScreen();
});
