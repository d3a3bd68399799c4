import { execSync } from 'node:child_process';

import getPort from 'get-port';

interface PreviewServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Exports a production bundle of the app preview and serves it on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  execSync('npx expo export dev --platform web', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { preview } = await import('vite');
  const port = await getPort();
  const server = await preview({
    root: 'dev',
    configFile: false,
    preview: { host: '127.0.0.1', port },
  });
  return { url: `http://127.0.0.1:${port}`, stopServer: () => server.close() };
}
