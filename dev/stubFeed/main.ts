/** `npm run dev:feed -- [--port 8090] [--delay-ms 0] [--failure unreachable|serverError|html]` */
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { buildSampleEvents } from '../samples/sampleEvents';
import { SAMPLE_FRONTS } from '../samples/sampleFronts';
import { startStubFeed, STUB_FAILURES } from './stubFeed';

const optionsSchema = z.object({
  port: z.coerce.number().int().default(8090),
  'delay-ms': z.coerce.number().nonnegative().default(0),
  failure: z.enum(STUB_FAILURES).nullable().default(null),
});

async function runStubFeed(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      'delay-ms': { type: 'string' },
      failure: { type: 'string' },
    },
  });
  const options = optionsSchema.parse(values);
  const data = { events: buildSampleEvents(Date.now()), fronts: SAMPLE_FRONTS };
  const stub = await startStubFeed({ data, getNowMs: Date.now, port: options.port });
  stub.delayMs = options['delay-ms'];
  stub.failure = options.failure;
  console.log(`Stub feed at ${stub.url}. Add ?api=${stub.url} to the app preview's address.`);
}

runStubFeed().catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 1;
});
