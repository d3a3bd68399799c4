import { buildEvent, buildEvents, buildFront } from '@test/builders';
import { FakeClock, getTimeHoursAgo, TEST_NOW_MS } from '@test/fakes/FakeClock';
import { buildSnapshot, listLinks, listNodes, listTexts, renderWidget } from '@test/widgetTrees';
import { XMLValidator } from 'fast-xml-parser';

import { HOUR_MS } from '@/models/calendar';

import { ANDROID_WIDGET_NAMES } from './buildAndroidWidget';

const LARGE_SIZE = { width: 338, height: 354 };

const redSeaEvent = buildEvent({ id: 'rs-1', title: 'Ship hit', occurredAt: getTimeHoursAgo(3) });
const sudanEvent = buildEvent({
  id: 'sd-1',
  theater: 'sudan',
  title: 'Market shelled',
  occurredAt: getTimeHoursAgo(0.25),
});
const staleSudan = buildFront({ id: 'sudan', staleSince: '2024-01-14T08:00:00Z' });

describe.each(ANDROID_WIDGET_NAMES)('%s', (widgetName) => {
  test('asks to open the app before the first sync', () => {
    const tree = renderWidget(widgetName, buildSnapshot(null));

    expect(listTexts(tree)).toContain('Open Groundtrack to load reports');
  });

  test('announces an empty window', () => {
    const tree = renderWidget(widgetName, buildSnapshot({ events: [] }));

    expect(tree.props.accessibilityLabel).toContain('No reported events in the last 72 hours');
  });

  test('shows the staleSince date of a front', () => {
    const fronts = [buildFront({ staleSince: '2024-01-14T08:00:00Z' })];

    const tree = renderWidget(widgetName, buildSnapshot({ events: [redSeaEvent], fronts }));

    expect(listTexts(tree)).toContain('Not updated since 14 Jan 2024');
  });

  test('shows the fetch time of a feed that is over an hour old', () => {
    const snapshot = buildSnapshot({ events: [redSeaEvent] }, TEST_NOW_MS - 2 * HOUR_MS);

    expect(listTexts(renderWidget(widgetName, snapshot))).toContain('Last updated 10:00');
  });

  test('does not report an empty window from an outdated feed', () => {
    const snapshot = buildSnapshot({ events: [] }, TEST_NOW_MS - 96 * HOUR_MS);

    expect(JSON.stringify(renderWidget(widgetName, snapshot))).not.toContain('No reported events');
  });

  test('shows the time of drawing in the time zone of the device', () => {
    const clock = new FakeClock();
    clock.timeZone = 'Europe/Kyiv';
    clock.setTime('2024-01-17T12:20:00Z');

    const tree = renderWidget(widgetName, buildSnapshot({ events: [redSeaEvent] }), { clock });

    expect(listTexts(tree)).toContainEqual(expect.stringContaining('as of 14:20'));
  });

  test('omits casualty text', () => {
    const events = [{ ...redSeaEvent, casualtiesText: 'Three sailors killed' }];

    const tree = renderWidget(widgetName, buildSnapshot({ events }), { size: LARGE_SIZE });

    expect(JSON.stringify(tree)).not.toContain('killed');
  });

  test('labels every click area', () => {
    const tree = renderWidget(widgetName, buildSnapshot({ events: [redSeaEvent] }), {
      size: LARGE_SIZE,
    });

    const labelledAreas = listNodes(tree).filter(
      ({ props }) => props.clickAction && props.accessibilityLabel,
    );
    expect(labelledAreas).toHaveLength(listLinks(tree).length);
  });

  test.each(['<img src=x onerror=alert(1)>', 'A & B'])('keeps the title %s as text', (title) => {
    const events = [{ ...redSeaEvent, title }];

    const tree = renderWidget(widgetName, buildSnapshot({ events }), { size: LARGE_SIZE });

    expect(listTexts(tree)).toContain(title);
    const svgs = listNodes(tree).flatMap(({ props }) => props.svgString ?? []);
    expect(new Set(svgs.map((svg) => XMLValidator.validate(svg)))).toEqual(new Set([true]));
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'counts no hours for a day-precision event in %s',
    (timeZone) => {
      const clock = new FakeClock();
      clock.timeZone = timeZone;
      const events = [buildEvent({ occurredAt: '2024-01-16T12:00:00Z', timePrecision: 'day' })];

      const tree = renderWidget(widgetName, buildSnapshot({ events }), { clock, size: LARGE_SIZE });

      expect(listTexts(tree)).toContainEqual(expect.stringMatching(/^Red Sea · Yesterday/));
    },
  );
});

describe('ConflictMap', () => {
  test('counts the events of its front in the last 72 hours', () => {
    const events = [sudanEvent, redSeaEvent, buildEvent({ occurredAt: getTimeHoursAgo(73) })];

    const tree = renderWidget('ConflictMap', buildSnapshot({ events }));

    expect(listTexts(tree)).toEqual(['Red Sea', '1', 'in 72 h · as of 12:00']);
  });

  test('shows a dash instead of 0 for a stale front', () => {
    const fronts = [buildFront({ staleSince: '2024-01-10T08:00:00Z' })];

    expect(listTexts(renderWidget('ConflictMap', buildSnapshot({ fronts })))).toContain('–');
  });

  test('ignores the staleSince of another front', () => {
    const snapshot = buildSnapshot({ fronts: [buildFront(), staleSudan] });

    expect(listTexts(renderWidget('ConflictMap', snapshot))).toEqual([
      'Red Sea',
      '0',
      'in 72 h · as of 12:00',
    ]);
  });

  test('shows the placeholder without a binding', () => {
    const snapshot = { ...buildSnapshot({}), bindings: [] };

    expect(listTexts(renderWidget('ConflictMap', snapshot))).toEqual(['Choose a theater']);
  });
});

describe('EventFeed', () => {
  test('lists events newest first', () => {
    const tree = renderWidget('EventFeed', buildSnapshot({ events: [redSeaEvent, sudanEvent] }));

    expect(listTexts(tree)).toEqual([
      'Market shelled',
      'Sudan · 15 min',
      'Ship hit',
      'Red Sea · 3 h',
      'Published reports',
      'as of 12:00',
    ]);
  });

  test('puts at most 12 rows in its list', () => {
    const events = buildEvents(600, { occurredAt: getTimeHoursAgo(1) });

    const tree = renderWidget('EventFeed', buildSnapshot({ events }));

    expect(listNodes(tree).find(({ type }) => type === 'ListWidget')?.children).toHaveLength(12);
  });

  test('names the stale front when the others are current', () => {
    const tree = renderWidget('EventFeed', buildSnapshot({ fronts: [buildFront(), staleSudan] }));

    expect(listTexts(tree)).toContain('Sudan: Not updated since 14 Jan 2024');
  });
});

describe('Ticker', () => {
  test('shows the latest event and its age', () => {
    const tree = renderWidget('Ticker', buildSnapshot({ events: [redSeaEvent, sudanEvent] }));

    expect(listTexts(tree)).toEqual(['Market shelled', 'Sudan · 15 min · as of 12:00']);
  });

  test('announces the kind and severity that its badge shows', () => {
    const tree = renderWidget('Ticker', buildSnapshot({ events: [redSeaEvent] }));

    expect(tree.props.accessibilityLabel).toBe(
      'Ship hit, Red Sea, 3 h, Missile, Severity 3 of 5, as of 12:00',
    );
  });

  test('ignores the staleSince of another front', () => {
    const snapshot = buildSnapshot({ events: [redSeaEvent], fronts: [buildFront(), staleSudan] });

    expect(listTexts(renderWidget('Ticker', snapshot))).toEqual([
      'Ship hit',
      'Red Sea · 3 h · as of 12:00',
    ]);
  });
});
