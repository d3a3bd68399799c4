import { execSync, spawn } from 'node:child_process';

import getPort from 'get-port';

import { createDatabaseIfAbsent, dropDatabase, getTemporaryDatabaseUrl } from './database';
import { startPreviewServer } from './previewServer';
import { buildServer, publishEditorialRecords, requireGo, SERVER_BINARY } from './serverCommand';
import { waitUntilServing } from './waitUntilServing';

export interface StackUrls {
  serverUrl: string;
  previewUrl: string;
}

interface TemporaryStack extends StackUrls {
  stopStack(): Promise<void>;
}

/** Builds and starts the server, the website and the app preview, on a new database of editorial records. */
export async function startTemporaryStack(): Promise<TemporaryStack> {
  requireGo();
  buildServer();
  execSync('npm run build');

  const databaseUrl = getTemporaryDatabaseUrl();
  const listenAddress = `127.0.0.1:${await getPort()}`;
  const serverUrl = `http://${listenAddress}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: listenAddress,
    PUBLIC_URL: serverUrl,
    WEBSITE_DIRECTORY: 'website/dist',
    IMPORT_SCHEDULE: '',
  };
  await createDatabaseIfAbsent(databaseUrl);
  publishEditorialRecords(env);
  const server = spawn(SERVER_BINARY, ['serve'], { env, stdio: 'inherit' });
  process.once('exit', () => server.kill());
  await waitUntilServing(`${serverUrl}/readyz`);

  const previewServer = await startPreviewServer();

  return {
    serverUrl,
    previewUrl: previewServer.url,
    async stopStack() {
      server.kill();
      await previewServer.stopServer();
      await dropDatabase(databaseUrl);
    },
  };
}
