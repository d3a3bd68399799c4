import '@/locales/i18n';

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { buildEvent } from '@test/builders';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { EventSceneProps } from '@/models/eventScene';

import { createMapboxMap } from './createMapboxMap';

// Each component of the SDK becomes a host element with the same name and props.
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
}));

const OPTIONS = { accessToken: 'pk.test', apiBaseUrl: 'https://groundtrack.example' };

beforeEach(() => jest.clearAllMocks());

async function renderMap(
  overrides: Partial<EventSceneProps> = {},
  MapboxMap = createMapboxMap(OPTIONS),
) {
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  const scene = { events: [buildEvent()], selectedEventId: 'event-1', playback: null, insets };
  await render(<MapboxMap {...scene} {...overrides} />);
  await fireEvent(screen.getByTestId(/^(mapbox|outline)-map$/), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

function findElements(type: string) {
  return screen.container.queryAll((element) => element.type === type);
}

describe('initialization', () => {
  test('waits for the first map', () => {
    createMapboxMap(OPTIONS);

    expect(setAccessToken).not.toHaveBeenCalled();
  });

  test('touches nothing else in the SDK until the token is set', async () => {
    jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => undefined));

    await renderMap();

    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    expect(findElements('MapView')).toEqual([]);
  });

  test('turns telemetry off once for all maps', async () => {
    const MapboxMap = createMapboxMap(OPTIONS);

    await renderMap({}, MapboxMap);
    await renderMap({}, MapboxMap);

    expect(jest.mocked(setTelemetryEnabled).mock.calls).toEqual([[false]]);
  });

  test('falls back to the outline map after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.mocked(setAccessToken).mockRejectedValueOnce(new Error('Invalid token'));

    await renderMap();

    expect(screen.getByTestId('outline-map')).toBeOnTheScreen();
  });
});

test('passes an inline style and no styleURL', async () => {
  await renderMap();

  const [mapView] = findElements('MapView');
  expect(mapView).toHaveProp('styleJSON', expect.stringContaining(OPTIONS.apiBaseUrl));
  expect(mapView).not.toHaveProp('styleURL');
});

test('draws markers and town labels although no tile has loaded', async () => {
  await renderMap();

  expect(screen.getByTestId('map-impact')).toBeOnTheScreen();
  expect(screen.getByText('Aden', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('draws a dashed path from an estimated launch to the burst', async () => {
  const event = buildEvent({
    launch: { lat: 15.3, lon: 44.2, estimated: true },
    interception: { lat: 14.1, lon: 42.6, estimated: false },
    impact: null,
  });

  await renderMap({ events: [event] });

  const [path] = findElements('ShapeSource').flatMap((source) => source.props.shape.features);
  expect(path.properties).toEqual({ part: 'dashed' });
  expect(path.geometry.coordinates.at(-1)).toEqual([expect.closeTo(42.6), expect.closeTo(14.1)]);
});

test('reports a tap on a marker', async () => {
  const onTapEvents = jest.fn();
  await renderMap({ onTapEvents });

  await fireEvent.press(screen.getByLabelText('Impact: Missile strikes a cargo ship'));

  expect(onTapEvents).toHaveBeenCalledWith(['event-1']);
});

test('labels the area in which the camera comes to rest', async () => {
  await renderMap({ onTapEvents: jest.fn() });

  const [mapView] = findElements('MapView');
  await fireEvent(mapView!, 'mapIdle', { properties: { center: [30.5, 50.4], zoom: 5 } });

  expect(screen.getByText('Kyiv', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('keeps the logo and the attribution above the bottom inset', async () => {
  await renderMap({ insets: { top: 0, right: 0, bottom: 200, left: 0 } });

  const { logoPosition, attributionPosition } = findElements('MapView')[0]!.props;
  expect(logoPosition.bottom).toBeGreaterThan(200);
  expect(attributionPosition.bottom).toBeGreaterThan(200);
});

test('a still map lets touches reach the attribution button', async () => {
  await renderMap();

  expect(screen.getByTestId('mapbox-map')).not.toHaveStyle({ pointerEvents: 'none' });
});
