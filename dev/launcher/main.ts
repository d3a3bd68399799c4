/** `npm run dev`: prepares the database, then runs the server, the website, Metro and the preview. */
import { execSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';
import getPort from 'get-port';

import { createDatabaseIfAbsent, getDefaultDatabaseUrl } from '../stack/database';
import {
  buildServer,
  publishEditorialRecords,
  requireGo,
  SERVER_BINARY,
} from '../stack/serverCommand';
import { waitUntilServing } from '../stack/waitUntilServing';
import { updateSampleEvents } from './samplePublication';

const EXPO_ENV = {
  // Offline mode skips the Expo CLI's account and version requests, which fail without internet.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
  // The Expo CLI calls Promise.withResolvers on every rebuild, and Node 20 lacks it.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require core-js/stable/promise/with-resolvers`,
};

/** Reads .env, then takes every unset variable's default from .env.example. */
function loadSettings(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
  process.loadEnvFile('.env.example');
}

async function readFreePort(variableName: string): Promise<number> {
  const port = Number(process.env[variableName]);
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is taken. Stop what uses it, or set ${variableName} in .env.`);
  }
  return port;
}

async function runDevelopmentStack(): Promise<void> {
  loadSettings();
  requireGo();
  const serverPort = await readFreePort('SERVER_PORT');
  const metroPort = await readFreePort('METRO_PORT');
  const previewPort = await readFreePort('PREVIEW_PORT');
  const websitePort = await readFreePort('WEBSITE_PORT');
  const serverUrl = `http://localhost:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const databaseUrl = (process.env.DATABASE_URL ||= getDefaultDatabaseUrl('groundtrack_dev'));

  await createDatabaseIfAbsent(databaseUrl);
  console.log('Building the server and the website');
  buildServer();
  execSync('npm run build');
  publishEditorialRecords();
  // An unreachable publisher is logged by the command and does not stop the launch.
  const recentImport = spawnSync(SERVER_BINARY, ['import', '--days', '7'], { stdio: 'inherit' });

  const services = concurrently(
    [
      {
        name: 'server',
        command: `${SERVER_BINARY} serve`,
        // Every interface, so that a phone on the same network can connect.
        env: { LISTEN_ADDRESS: `:${serverPort}`, WEBSITE_DIRECTORY: 'website/dist' },
      },
      {
        name: 'website',
        command: `vite website --port ${websitePort} --clearScreen false`,
        env: { API_BASE_URL: serverUrl },
      },
      { name: 'metro', command: `expo start --dev-client --port ${metroPort}`, env: EXPO_ENV },
      {
        name: 'preview',
        command: `expo start dev --web --port ${previewPort}`,
        env: { ...EXPO_ENV, EXPO_PUBLIC_API_BASE_URL: serverUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );

  async function finishLaunch(): Promise<void> {
    await waitUntilServing(`${serverUrl}/readyz`);
    await updateSampleEvents(serverUrl, databaseUrl);
    await waitUntilServing(previewUrl);
    console.log(`
  App preview  ${previewUrl}
  Website      http://localhost:${websitePort}
  API          ${serverUrl}/feed
  Metro        http://localhost:${metroPort} (for a development build on a phone)

  Ctrl-C stops everything.
`);
    if (recentImport.status !== 0) return;
    const fullImport = concurrently([{ name: 'import', command: `${SERVER_BINARY} import` }]);
    await Promise.allSettled([fullImport.result]);
  }

  const servicesResult = services.result.catch(() => {
    throw new Error('A development process stopped. Its output is above.');
  });
  await Promise.race([servicesResult, finishLaunch().then(() => servicesResult)]);
}

runDevelopmentStack().then(
  () => process.exit(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
