import { buildEvent, buildFront, buildSource } from '@test/builders';

import { parseEventLookup, parseEvents, parseFeed, parseSearchEntries } from './apiParsing';

const validEvent = buildEvent();
const malformedEvent = { ...validEvent, severity: 'high' };

describe('parseEvents', () => {
  const tenRecords = [...Array(9).fill(validEvent), malformedEvent];

  test('returns the nine valid events of ten', () => {
    expect(parseEvents(tenRecords, jest.fn())).toHaveLength(9);
  });

  test('logs the malformed event with its field', () => {
    const logWarning = jest.fn();

    parseEvents(tenRecords, logWarning);

    expect(logWarning.mock.calls).toEqual([[expect.stringContaining('severity')]]);
  });

  test('throws when every event is malformed', () => {
    expect(() => parseEvents([malformedEvent], jest.fn())).toThrow('malformed');
  });

  test('accepts an empty list', () => {
    expect(parseEvents([], jest.fn())).toEqual([]);
  });

  test('reads an unknown kind as "other"', () => {
    const records = [{ ...validEvent, kind: 'laser' }];

    expect(parseEvents(records, jest.fn())).toMatchObject([{ kind: 'other' }]);
  });

  test('ignores an unknown field', () => {
    expect(parseEvents([{ ...validEvent, weather: 'rain' }], jest.fn())).toEqual([validEvent]);
  });

  test('skips an event of an unknown front', () => {
    const records = [validEvent, { ...validEvent, theater: 'arctic' }];

    expect(parseEvents(records, jest.fn())).toEqual([validEvent]);
  });

  test('skips an event whose source URL is not HTTP(S)', () => {
    const unsafeEvent = buildEvent({ sources: [buildSource({ url: 'javascript:alert(1)' })] });

    expect(parseEvents([validEvent, unsafeEvent], jest.fn())).toEqual([validEvent]);
  });
});

test('parseFeed ignores an unknown front', () => {
  const front = buildFront();
  const body = { events: [], straits: [], fronts: [front, { ...front, id: 'arctic' }] };

  expect(parseFeed(body, jest.fn()).fronts).toEqual([front]);
});

test('parseEventLookup does not read a proxy’s 404 page as an unknown event', () => {
  expect(() => parseEventLookup(404, '<h1>Not Found</h1>')).toThrow();
});

test('parseSearchEntries skips a malformed entry', async () => {
  const { id, theater, kind, severity, title } = validEvent;
  const expected = { id, theater, kind, severity, title, date: '2024-01-15' };

  const actual = await parseSearchEntries([{ id: 'malformed' }, expected], jest.fn());

  expect(actual).toEqual([expected]);
});
