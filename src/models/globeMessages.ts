/**
 * The protocol between the globe page and its host, as JSON strings. The page sends `ready`, and
 * the host answers every `ready` with its complete state, because a WebView queues no message.
 */
import * as z from 'zod';

import { eventSchema } from './apiParsing';

const PROTOCOL_VERSION = 1;

const insetsSchema = z.object({
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
  left: z.number(),
});

const playbackSchema = z.object({
  eventId: z.string().nullable(),
  positionMs: z.number().nonnegative(),
  startedAtMs: z.number().nullable(),
});

const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setEvents'), events: z.array(eventSchema) }),
  // A null playback shows every event of the day at once.
  z.object({ type: z.literal('setPlayback'), playback: playbackSchema.nullable() }),
  z.object({ type: z.literal('setSelection'), eventId: z.string().nullable() }),
  z.object({ type: z.literal('setViewport'), insets: insetsSchema, isMotionReduced: z.boolean() }),
]);

const globeMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('tap'), eventIds: z.array(z.string()).min(1) }),
  z.object({ type: z.literal('failure'), reason: z.string() }),
]);

const envelopeSchema = z.object({ version: z.literal(PROTOCOL_VERSION), message: z.unknown() });

/** The edges of the view that the host's controls cover, in CSS pixels. */
export type ViewInsets = z.infer<typeof insetsSchema>;
export type HostMessage = z.infer<typeof hostMessageSchema>;
export type GlobeMessage = z.infer<typeof globeMessageSchema>;

export function encodeMessage(message: HostMessage | GlobeMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, message });
}

/** Throws when text is not a host message of this protocol version. */
export function decodeHostMessage(text: string): HostMessage {
  return hostMessageSchema.parse(envelopeSchema.parse(JSON.parse(text)).message);
}

/** Throws when text is not a globe message of this protocol version. */
export function decodeGlobeMessage(text: string): GlobeMessage {
  return globeMessageSchema.parse(envelopeSchema.parse(JSON.parse(text)).message);
}
