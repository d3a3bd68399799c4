import { buildEvent, buildEvents } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { launchApp, pressControl, returnToForeground } from '@test/launchApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const event = buildEvent();

async function launchWithGlobe(events = [event]) {
  const device = await createFakeDevice({ events });
  const { globe } = await launchApp(device);
  await globe.sendMessage({ type: 'ready' });
  await waitFor(() => expect(globe.getEvents()).toHaveLength(events.length));
  return { device, globe };
}

test('opens on the newest day with events, labelled as UTC', async () => {
  await launchWithGlobe();

  expect(screen.getByLabelText('15 Jan 2024 UTC. Choose a day')).toBeOnTheScreen();
});

test('plays nothing until asked', async () => {
  const { globe } = await launchWithGlobe();

  expect(globe.getPlayback()).toBeNull();
});

test('pauses a replay', async () => {
  const { globe } = await launchWithGlobe();
  await pressControl('Play');

  await pressControl('Pause');

  expect(globe.getPlayback()).toMatchObject({ startedAtMs: null });
});

test('draws the whole event while its card interrupts a replay', async () => {
  const { globe } = await launchWithGlobe();
  await pressControl('Play');

  await globe.sendMessage({ type: 'tap', eventIds: [event.id] });

  expect(globe.getPlayback()).toBeNull();
});

test('sends its complete state again when the page reloads', async () => {
  const { globe } = await launchWithGlobe();
  globe.messages.length = 0;

  await globe.sendMessage({ type: 'ready' });

  const expectedTypes = ['setViewport', 'setEvents', 'setSelection', 'setPlayback'];
  expect(globe.messages.map(({ type }) => type)).toEqual(expectedTypes);
});

test('lists all five events of a tapped cluster', async () => {
  const events = buildEvents(5);
  const { globe } = await launchWithGlobe(events);

  await globe.sendMessage({ type: 'tap', eventIds: events.map(({ id }) => id) });

  expect(await screen.findAllByTestId('event-row')).toHaveLength(5);
});

test('opens a source directly from the day list', async () => {
  const { device } = await launchWithGlobe();
  await pressControl('List view');

  await pressControl('Open the report from Example News');

  expect(device.openBrowser).toHaveBeenCalledWith('https://news.example.org/report');
});

test('applies a correction and a retraction to a cached day at the next sync', async () => {
  const { device, globe } = await launchWithGlobe([event, buildEvent({ id: 'retracted' })]);
  const corrected = { ...event, correctionNote: 'The position was wrong.' };
  device.server.data.events = [corrected];

  await returnToForeground();

  expect(await screen.findByLabelText('15 Jan 2024, 1 event')).toBeOnTheScreen();
  await waitFor(() => expect(globe.getEvents()).toEqual([corrected]));
});

test('shows a correction note on the card', async () => {
  const { globe } = await launchWithGlobe([{ ...event, correctionNote: 'The date was wrong.' }]);

  await globe.sendMessage({ type: 'tap', eventIds: [event.id] });

  expect(await screen.findByText('The date was wrong.')).toBeOnTheScreen();
});

describe('the archive rail', () => {
  test('selects a day without events', async () => {
    await launchWithGlobe();

    await pressControl('14 Jan 2024, no events');

    expect(await screen.findByText('No reported events this day')).toBeOnTheScreen();
  });

  test('plays a haptic on selection', async () => {
    const { device } = await launchWithGlobe();

    await pressControl('14 Jan 2024, no events');

    expect(device.playHaptic).toHaveBeenCalledTimes(1);
  });

  test('mounts only the days near the screen of 1,100', async () => {
    const device = await createFakeDevice();
    device.clock.setTime('2027-01-04T12:00:00Z');

    await launchApp(device);
    await screen.findByText('No reported events this day');

    expect(screen.getAllByTestId('rail-day').length).toBeLessThan(60);
  });
});

describe('the 2D map', () => {
  const contextLoss = { type: 'failure', reason: 'WebGL context lost' } as const;

  test('takes over after a load error', async () => {
    await launchApp(await createFakeDevice());

    await fireEvent(screen.getByTestId('globe-view'), 'error', 'HTTP status 502');

    expect(await screen.findByTestId('outline-map')).toBeOnTheScreen();
  });

  test('takes over when the page never reports ready', async () => {
    await launchApp(await createFakeDevice());

    expect(await screen.findByTestId('outline-map', {}, { timeout: 30_000 })).toBeOnTheScreen();
  });

  test('keeps the day and the replay after a lost WebGL context', async () => {
    const TileMap = jest.fn().mockReturnValue(null);
    const { globe } = await launchApp(await createFakeDevice({ events: [event] }), { TileMap });
    await pressControl('Play');
    await pressControl('Pause');

    await globe.sendMessage(contextLoss);

    expect(TileMap.mock.lastCall[0]).toMatchObject({
      events: [event],
      playback: { eventId: null },
    });
  });

  test('offers to retry the globe', async () => {
    const { globe } = await launchWithGlobe();
    await globe.sendMessage(contextLoss);

    await pressControl('Retry globe');

    expect(screen.getByTestId('globe-view')).toBeOnTheScreen();
  });
});
