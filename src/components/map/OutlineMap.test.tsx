import '@/locales/i18n';

import { buildEvent } from '@test/builders';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { EventSceneProps } from '@/models/eventScene';
import { startPlayback } from '@/models/playback';
import { buildReplayTimeline } from '@/models/replayTimeline';

import { OutlineMap } from './OutlineMap';

/** The basemap and its labels are hidden from screen readers. */
const INCLUDING_HIDDEN = { includeHiddenElements: true };
const ESTIMATED_LAUNCH = { lat: 15.3, lon: 44.2, estimated: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderMap(overrides: Partial<EventSceneProps> = {}) {
  const props = {
    events: [buildEvent()],
    selectedEventId: null,
    playback: null,
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    onTapEvents: jest.fn(),
    ...overrides,
  };
  await render(<OutlineMap {...props} />, { wrapper: GestureHandlerRootView });
  await fireEvent(screen.getByTestId('outline-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  return props;
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('a still map', () => {
  test('is one image without buttons', async () => {
    await renderMap({ onTapEvents: undefined });

    expect(
      screen.getByRole('img', { name: 'Map of Missile strikes a cargo ship' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('draws the coast and names towns', async () => {
    await renderMap({ onTapEvents: undefined });

    expect(screen.getByTestId('basemap-coast', INCLUDING_HIDDEN).props.d).toMatch(/^M/);
    expect(screen.getByText('Aden', INCLUDING_HIDDEN)).toBeOnTheScreen();
  });

  test('dashes disputed borders only', async () => {
    await renderMap({ onTapEvents: undefined });

    expect(screen.getByTestId('basemap-disputedBorders', INCLUDING_HIDDEN)).toHaveProp(
      'strokeDasharray',
    );
    expect(screen.getByTestId('basemap-borders', INCLUDING_HIDDEN)).not.toHaveProp(
      'strokeDasharray',
    );
  });
});

describe('markers and paths', () => {
  test('an exact launch is filled and its path solid', async () => {
    await renderMap();

    expect(screen.getByTestId('map-launch')).not.toHaveProp('fill', null);
    expect(screen.getByTestId('flight-path')).not.toHaveProp('strokeDasharray');
  });

  test('an estimated launch is hollow and its path dashed', async () => {
    await renderMap({ events: [buildEvent({ launch: ESTIMATED_LAUNCH })] });

    expect(screen.getByTestId('map-launch')).toHaveProp('fill', null);
    expect(screen.getByTestId('flight-path')).toHaveProp('strokeDasharray');
  });

  test('an interception without an impact has a burst and no crater', async () => {
    const interception = { lat: 14.1, lon: 42.6, estimated: false };

    await renderMap({ events: [buildEvent({ interception, impact: null })] });

    expect(screen.getByTestId('map-interception')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-impact')).toBeNull();
  });

  test('a selected event without coordinates has no marker', async () => {
    const event = buildEvent({ launch: null, impact: null });

    await renderMap({ events: [event], selectedEventId: event.id });

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('five events at one point', () => {
  const eventIds = ['a', 'b', 'c', 'd', 'e'];
  const events = eventIds.map((id) => buildEvent({ id, launch: null }));

  test('are one marker with "5"', async () => {
    await renderMap({ events });

    expect(screen.getByRole('button')).toHaveTextContent('5');
  });

  test('are all reported by a tap', async () => {
    const { onTapEvents } = await renderMap({ events });

    await fireEvent.press(screen.getByLabelText('5 events here'));

    expect(onTapEvents).toHaveBeenCalledWith(eventIds);
  });
});

describe('camera', () => {
  test('moves to a newly selected event', async () => {
    const kharkivEvent = buildEvent({
      id: 'kharkiv',
      launch: null,
      impact: { lat: 50, lon: 36.2 },
    });
    const props = await renderMap({
      events: [buildEvent(), kharkivEvent],
      selectedEventId: 'event-1',
    });

    await screen.rerender(<OutlineMap {...props} selectedEventId="kharkiv" />);

    expect(screen.getByText('Belgorod', INCLUDING_HIDDEN)).toBeOnTheScreen();
  });

  test('a pan draws the area that it reveals', async () => {
    await renderMap();

    await act(() =>
      fireGestureHandler(getByGestureTestId('map-pan'), [
        { translationX: 0, velocityX: 0 },
        { translationX: 0, velocityX: 0 },
        { translationX: 400, velocityX: 0 },
        { translationX: 400, velocityX: 0 },
      ]),
    );
    await advanceTime(1000);

    expect(screen.getByText('Khartoum', INCLUDING_HIDDEN)).toBeOnTheScreen();
  });

  test('a pinch separates a cluster', async () => {
    const events = [45, 45.5].map((lon) =>
      buildEvent({ id: `lon-${lon}`, launch: null, impact: { lat: 12, lon } }),
    );
    await renderMap({ events });
    expect(screen.getAllByRole('button')).toHaveLength(1);

    const pinchEvents = [1, 1, 4, 4].map((scale) => ({ scale, focalX: 195, focalY: 200 }));
    await act(() => fireGestureHandler(getByGestureTestId('map-pinch'), pinchEvents));
    await advanceTime(1000);

    expect(screen.getAllByRole('button')).toHaveLength(2);
  });
});

describe('replay', () => {
  const morning = buildEvent({
    id: 'morning',
    title: 'Morning',
    occurredAt: '2024-01-15T06:00:00Z',
  });
  const evening = buildEvent({
    id: 'evening',
    title: 'Evening',
    occurredAt: '2024-01-15T20:00:00Z',
    launch: null,
    impact: { lat: 12.8, lon: 45 },
  });
  const events = [evening, morning];
  const { entries, durationMs } = buildReplayTimeline(events);
  const morningTimesMs = entries[0]!.stageTimesMs;

  function getMarkerLabels() {
    return screen
      .queryAllByRole('button')
      .map((button) => button.props.accessibilityLabel)
      .sort();
  }

  test('shows only the first launch while that flight is under way', async () => {
    await renderMap({ events, playback: startPlayback(null, Date.now()) });

    await advanceTime(morningTimesMs.launch + 100);

    expect(getMarkerLabels()).toEqual(['Launch: Morning']);
  });

  test('extends the path on each frame', async () => {
    await renderMap({ events, playback: startPlayback(null, Date.now()) });
    await advanceTime(morningTimesMs.launch + 100);
    const earlierLength = screen.getByTestId('flight-path').props.d.length;

    await advanceTime(500);

    expect(screen.getByTestId('flight-path').props.d.length).toBeGreaterThan(earlierLength);
  });

  test('reaches the last event', async () => {
    await renderMap({ events, playback: startPlayback(null, Date.now()) });

    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) await advanceTime(500);

    expect(getMarkerLabels()).toContain('Impact: Evening');
  });

  test('hides later stages after scrubbing backwards', async () => {
    const playback = { eventId: null, positionMs: durationMs, startedAtMs: null };
    const props = await renderMap({ events, playback });

    await screen.rerender(
      <OutlineMap {...props} playback={{ ...playback, positionMs: morningTimesMs.launch }} />,
    );

    expect(getMarkerLabels()).toEqual(['Launch: Morning']);
  });

  test('shows the paused instant of the selected event that it replays', async () => {
    const playback = { eventId: 'morning', positionMs: morningTimesMs.launch, startedAtMs: null };

    await renderMap({ events: [morning], selectedEventId: 'morning', playback });

    expect(getMarkerLabels()).toEqual(['Launch: Morning']);
  });

  test('shows the whole of an event that is selected while the day is paused', async () => {
    const playback = { eventId: null, positionMs: 0, startedAtMs: null };

    await renderMap({ events, selectedEventId: 'morning', playback });

    expect(getMarkerLabels()).toEqual(['Impact: Morning', 'Launch: Morning']);
  });
});
