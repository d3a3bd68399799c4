import { buildEvent } from '@test/builders';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { getSeverityColor } from '@/constants/theme';

import { SAMPLE_FRONTS } from '../../../dev/samples/sampleFronts';
import { EVENT_KINDS, type ReportedEvent } from '../api';
import type { BoundingBox } from '../eventGeometry';
import { getWidgetOutline, HEADING_HEIGHT } from './widgetOutline';
import { buildBadgeSvg, buildMapSvg } from './widgetSvg';

const RED_SEA_BBOX: BoundingBox = [36, 10, 53, 22];
const MEDIUM_SIZE = { width: 338, height: 158 };
const SIZES = [MEDIUM_SIZE, { width: 158, height: 158 }, { width: 140, height: 200 }];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
});

/** Returns the circle that is drawn over the halo of event. */
function findDot(event: ReportedEvent, bbox = RED_SEA_BBOX, size = MEDIUM_SIZE) {
  return parser.parse(buildMapSvg(getWidgetOutline(bbox), [event], size)).svg.circle?.at(-1);
}

describe.each(SAMPLE_FRONTS)('$name', ({ bbox }) => {
  test('builds well-formed XML', () => {
    const svg = buildMapSvg(getWidgetOutline(bbox), [buildEvent()], MEDIUM_SIZE);

    expect(XMLValidator.validate(svg)).toBe(true);
  });

  test.each(SIZES)('shows both corners of the bounding box at $width × $height', (size) => {
    const [west, south, east, north] = bbox;

    expect(findDot(buildEvent({ impact: { lat: north, lon: west } }), bbox, size)).toBeDefined();
    expect(findDot(buildEvent({ impact: { lat: south, lon: east } }), bbox, size)).toBeDefined();
  });

  test.each(SIZES)('keeps the northern edge below the heading at $width × $height', (size) => {
    const [west, , , north] = bbox;

    const dot = findDot(buildEvent({ impact: { lat: north, lon: west } }), bbox, size);

    expect(dot.cy - dot.r).toBeGreaterThan(HEADING_HEIGHT);
  });
});

test('fills a reported position with the colour of its severity', () => {
  expect(findDot(buildEvent({ severity: 4 })).fill).toBe(getSeverityColor(4));
});

test('draws an estimated position hollow', () => {
  const event = buildEvent({ impact: { lat: 14, lon: 42, estimated: true } });

  expect(findDot(event).fill).toBe('none');
});

test('draws no dot for an event whose only position is its launch', () => {
  expect(findDot(buildEvent({ impact: null }))).toBeUndefined();
});

test.each(EVENT_KINDS)('builds well-formed XML for the %s badge', (kind) => {
  expect(XMLValidator.validate(buildBadgeSvg(kind, 3))).toBe(true);
});
