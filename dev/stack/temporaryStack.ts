import { execSync, spawn } from 'node:child_process';

import getPort from 'get-port';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDefaultDatabaseUrl,
  replaceDatabaseName,
} from './database';
import { buildServer, publishEditorialRecords, requireGo, SERVER_BINARY } from './serverCommand';
import { waitUntilServing } from './waitUntilServing';

export interface TemporaryStack {
  serverUrl: string;
  previewUrl: string;
  stopStack(): Promise<void>;
}

/** Builds and starts the server, the website and the app preview, on a new database of editorial records. */
export async function startTemporaryStack(): Promise<TemporaryStack> {
  requireGo();
  buildServer();
  execSync('npm run build');
  execSync('npx expo export dev --platform web', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const maintenanceUrl = process.env.TEST_DATABASE_URL ?? getDefaultDatabaseUrl('postgres');
  const databaseUrl = replaceDatabaseName(maintenanceUrl, `groundtrack_test_${process.pid}`);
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

  const { preview } = await import('vite');
  const previewPort = await getPort();
  const previewServer = await preview({
    root: 'dev',
    configFile: false,
    preview: { host: '127.0.0.1', port: previewPort },
  });

  return {
    serverUrl,
    previewUrl: `http://127.0.0.1:${previewPort}`,
    async stopStack() {
      server.kill();
      await previewServer.close();
      await dropDatabase(databaseUrl);
    },
  };
}
