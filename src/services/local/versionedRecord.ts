import * as z from 'zod';

/** The version of every stored format. Raise it only together with a migration in decodeRecord. */
const STORAGE_VERSION = 1;

const recordSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Throws when text is not JSON or has another version. */
export function decodeRecord(text: string): unknown {
  return recordSchema.parse(JSON.parse(text)).data;
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
