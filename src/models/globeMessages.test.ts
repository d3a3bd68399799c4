import { buildEvent } from '@test/builders';

import {
  decodeGlobeMessage,
  decodeHostMessage,
  encodeMessage,
  type HostMessage,
} from './globeMessages';

test('decodes an encoded host message', () => {
  const message: HostMessage = { type: 'setEvents', events: [buildEvent()] };

  expect(decodeHostMessage(encodeMessage(message))).toEqual(message);
});

test('rejects another protocol version', () => {
  const text = JSON.stringify({ version: 2, message: { type: 'ready' } });

  expect(() => decodeGlobeMessage(text)).toThrow('version');
});

test('rejects a tap without event ids', () => {
  const text = encodeMessage({ type: 'tap', eventIds: [] });

  expect(() => decodeGlobeMessage(text)).toThrow('eventIds');
});
