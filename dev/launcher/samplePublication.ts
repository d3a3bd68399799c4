import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseFeed } from '@/models/apiParsing';

import { buildSampleEvents, SAMPLE_ID_PREFIX } from '../samples/sampleEvents';
import { getDatabaseName } from '../stack/database';
import { runServerCommand } from '../stack/serverCommand';

function publishSamples(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'groundtrack-'));
  const filePath = path.join(directory, 'samples.json');
  writeFileSync(filePath, JSON.stringify({ events: buildSampleEvents(Date.now()) }));
  runServerCommand(['publish', filePath]);
  rmSync(directory, { recursive: true });
}

async function retractSamples(serverUrl: string): Promise<void> {
  for (const { id } of buildSampleEvents(Date.now())) {
    const response = await fetch(`${serverUrl}/events/${id}.json`);
    if (response.ok) runServerCommand(['retract', '--note', 'This was a development sample.', id]);
  }
}

/** In a database named *_dev, fills an empty feed with samples and retracts them once it has real events. */
export async function updateSampleEvents(serverUrl: string, databaseUrl: string): Promise<void> {
  if (!getDatabaseName(databaseUrl).endsWith('_dev')) return;
  const response = await fetch(`${serverUrl}/feed`);
  const { events } = parseFeed(await response.json(), console.warn);
  if (events.every(({ id }) => id.startsWith(SAMPLE_ID_PREFIX))) publishSamples();
  else await retractSamples(serverUrl);
}
