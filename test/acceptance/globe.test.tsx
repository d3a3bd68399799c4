import { buildEvent } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { getTimeHoursAgo } from '@test/fakes/FakeClock';
import { launchApp, pressControl } from '@test/launchApp';
import { screen, waitFor } from '@testing-library/react-native';

test('check 6: an estimated launch has the tag and a hollow marker on its card', async () => {
  const event = buildEvent({ launch: { lat: 15.3, lon: 44.2, estimated: true } });
  const { globe } = await launchApp(await createFakeDevice({ events: [event] }));
  await screen.findByLabelText('Play');

  await globe.sendMessage({ type: 'tap', eventIds: [event.id] });

  expect(await screen.findByText('Estimated position')).toBeOnTheScreen();
  expect(screen.getByTestId('launch-marker')).toHaveProp('fill', null);
});

describe('check 7: picking 2024-01-15 on the archive rail', () => {
  async function pickArchiveDay() {
    const events = [
      buildEvent({ id: 'evening', title: 'Evening', occurredAt: '2024-01-15T20:00:00Z' }),
      buildEvent({
        id: 'morning',
        title: 'Morning',
        occurredAt: '2024-01-15T06:00:00Z',
        launch: null,
      }),
      buildEvent({ id: 'today', occurredAt: getTimeHoursAgo(1) }),
    ];
    const { globe } = await launchApp(await createFakeDevice({ events }));
    await globe.sendMessage({ type: 'ready' });
    await pressControl('15 Jan 2024, 2 events');
    return globe;
  }

  test("check 7: the globe loads that day's events", async () => {
    const globe = await pickArchiveDay();

    await waitFor(() =>
      expect(globe.getEvents().map(({ id }) => id)).toEqual(['morning', 'evening']),
    );
  });

  test('check 7: play animates them in time order', async () => {
    const globe = await pickArchiveDay();

    await pressControl('Play');

    expect(globe.getPlayback()).toEqual({
      eventId: null,
      positionMs: 0,
      startedAtMs: expect.any(Number),
    });
    expect(screen.getByText('Morning')).toBeOnTheScreen();
    expect(await screen.findByText('Evening')).toBeOnTheScreen();
  });
});
