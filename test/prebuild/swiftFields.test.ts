import { readFileSync } from 'node:fs';

import { buildEvent, buildFront } from '@test/builders';
import { buildSnapshot } from '@test/widgetTrees';
import { parse } from 'yaml';
import * as z from 'zod';

import { listStoredProperties, readConstants } from './swiftSource';

interface ApiSchema {
  $ref?: string;
  type: string;
  format?: string;
  nullable?: boolean;
  items: ApiSchema;
  required: string[];
  properties: Record<string, ApiSchema>;
}

describe('openapi.yaml', () => {
  const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components;
  const SWIFT_TYPES: Record<string, string> = {
    'date-time': 'Date',
    string: 'String',
    integer: 'Int',
    number: 'Double',
    boolean: 'Bool',
  };

  function getSwiftType(reference: ApiSchema, isRequired = true): string {
    const schemaName = reference.$ref?.split('/').at(-1);
    const schema: ApiSchema = schemaName ? schemas[schemaName] : reference;
    const suffix = isRequired && !schema.nullable ? '' : '?';
    if (schema.type === 'array') return `[${getSwiftType(schema.items)}]${suffix}`;
    return `${SWIFT_TYPES[schema.format ?? schema.type] ?? schemaName}${suffix}`;
  }

  test.each(['Feed', 'ReportedEvent', 'Position', 'Front'])(
    'has each field of the Swift type %s, with the same type and optionality',
    (typeName) => {
      const { properties, required }: ApiSchema = schemas[typeName];
      const apiFields = Object.entries(properties).map(([name, schema]) => [
        name,
        getSwiftType(schema, required.includes(name)),
      ]);
      const swiftFields = listStoredProperties(typeName);

      expect(swiftFields).not.toEqual([]);
      expect(Object.fromEntries(apiFields)).toMatchObject(Object.fromEntries(swiftFields));
    },
  );
});

describe('the snapshot', () => {
  const SCALAR_DECODERS: Record<string, z.ZodType> = {
    Date: z.iso.datetime({ precision: 0 }),
    URL: z.url(),
    String: z.string(),
    Int: z.int(),
    Double: z.number(),
    Bool: z.boolean(),
  };

  /** Returns a schema that accepts the JSON that JSONDecoder accepts for swiftType. */
  function buildDecoder(swiftType: string): z.ZodType {
    if (swiftType.endsWith('?')) return buildDecoder(swiftType.slice(0, -1)).nullish();
    if (swiftType.startsWith('[')) return z.array(buildDecoder(swiftType.slice(1, -1)));
    const scalarDecoder = SCALAR_DECODERS[swiftType];
    if (scalarDecoder) return scalarDecoder;
    const fields = listStoredProperties(swiftType).map(([name, type]) => [
      name,
      buildDecoder(type),
    ]);
    return z.object(Object.fromEntries(fields));
  }

  const syncedSnapshot = buildSnapshot({
    events: [buildEvent({ timePrecision: 'day' })],
    fronts: [buildFront({ staleSince: '2024-01-14T08:00:00Z' })],
  });

  test.each([
    ['after a sync', syncedSnapshot],
    ['before the first sync', buildSnapshot(null)],
  ])('decodes as the Swift type WidgetSnapshot %s', (_, snapshot) => {
    const result = buildDecoder('WidgetSnapshot').safeParse(JSON.parse(JSON.stringify(snapshot)));

    expect(result.error?.issues).toBeUndefined();
  });

  // JSONDecoder reads a renamed optional field as nil instead of failing.
  test.each([
    ['WidgetSnapshot', syncedSnapshot],
    ['WidgetFront', syncedSnapshot.fronts[0]!],
  ])('has a key for each field of the Swift type %s', (typeName, value) => {
    const fieldNames = listStoredProperties(typeName).map(([name]) => name);

    expect(Object.keys(value)).toEqual(expect.arrayContaining(fieldNames));
  });

  test('has the version that Swift supports', () => {
    expect(readConstants('WidgetSnapshot').supportedVersion).toBe(String(syncedSnapshot.version));
  });
});

test.each(['casualtiesText', 'summary'])('Swift does not decode %s', (fieldName) => {
  expect(Object.fromEntries(listStoredProperties('ReportedEvent'))).not.toHaveProperty(fieldName);
});
