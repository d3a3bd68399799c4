import { findFocusedRoute } from '@react-navigation/native';
import { buildEvent } from '@test/builders';
import { buildSnapshot, listLinks, renderWidget, TEST_WIDGET_ID } from '@test/widgetTrees';

import { FRONT_IDS } from '@/models/api';

import { createLinking } from './linking';

const EVENT_ID = 'rs-2024.01_15 a/b';
const REPLAY_ROUTE = { name: 'Globe', params: { eventId: EVENT_ID } };

const linking = createLinking('https://groundtrack.example.org');
const snapshot = buildSnapshot({ events: [buildEvent({ id: EVENT_ID })] });

function resolveLink(link: string) {
  const prefix = linking.prefixes.find((candidate) => link.startsWith(candidate));
  const state = prefix && linking.getStateFromPath?.(link.slice(prefix.length), linking.config);
  return state && findFocusedRoute(state);
}

test('a large map opens its front, and its row replays the event', () => {
  const tree = renderWidget('ConflictMap', snapshot, { size: { width: 338, height: 354 } });

  expect(listLinks(tree).map(resolveLink)).toMatchObject([
    { name: 'Feed', params: { frontId: 'red_sea' } },
    REPLAY_ROUTE,
  ]);
});

test('the feed opens Feed, and its row replays the event', () => {
  const tree = renderWidget('EventFeed', snapshot);

  expect(listLinks(tree).map(resolveLink)).toMatchObject([{ name: 'Feed' }, REPLAY_ROUTE]);
});

test('the ticker replays its event', () => {
  const tree = renderWidget('Ticker', snapshot);

  expect(listLinks(tree).map(resolveLink)).toMatchObject([REPLAY_ROUTE]);
});

test('an empty ticker opens Feed', () => {
  const tree = renderWidget('Ticker', buildSnapshot(null));

  expect(listLinks(tree).map(resolveLink)).toMatchObject([{ name: 'Feed' }]);
});

test('the Android map placeholder opens the theater picker of that widget', () => {
  const tree = renderWidget('ConflictMap', { ...snapshot, configs: [] });

  expect(listLinks(tree).map(resolveLink)).toMatchObject([
    { name: 'WidgetBinding', params: { widgetId: TEST_WIDGET_ID } },
  ]);
});

test('a widget id that is not a number opens nothing', () => {
  expect(resolveLink(`${snapshot.links.settings}/abc`)).toBeUndefined();
});

describe('the links that iOS reads from the snapshot', () => {
  test.each([
    [snapshot.links.feed, { name: 'Feed' }],
    [snapshot.links.settings, { name: 'Widgets' }],
    [`${snapshot.links.replayPrefix}rs-1`, { name: 'Globe', params: { eventId: 'rs-1' } }],
  ])('%s opens %j', (link, expected) => {
    expect(resolveLink(link)).toMatchObject(expected);
  });

  test('each front opens Feed with its filter', () => {
    const expected = FRONT_IDS.map((frontId) => ({ name: 'Feed', params: { frontId } }));

    expect(snapshot.fronts.map(({ link }) => resolveLink(link))).toMatchObject(expected);
  });
});
