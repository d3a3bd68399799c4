import { randomUUID } from 'node:crypto';

import type { WidgetSnapshot } from '@/models/widgets/widgetSnapshot';
import type { DeviceServices } from '@/services/deviceServices';

import { startStubFeed, type StubFeed } from '../../dev/stubFeed/stubFeed';
import type { StubData } from '../../dev/stubFeed/stubRoutes';
import { FakeClock } from './FakeClock';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage } from './FakeStorage';

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

const runningServers: StubFeed[] = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) server.stopServer();
});

/** Returns a phone with empty storage, connected over loopback HTTP to a stub feed that serves data. */
export async function createFakeDevice(data: Partial<StubData> = {}) {
  const clock = new FakeClock();
  const server = await startStubFeed({ data, getNowMs: () => clock.nowMs });
  runningServers.push(server);
  const reconnectListeners = new Set<() => void>();

  const device = {
    config: { apiBaseUrl: server.url, globeUrl: `${server.url}/globe/`, version: '1.2.3' },
    clock,
    storage: new FakeStorage(),
    notifier: new FakeNotifier(),
    updateWidgets: jest.fn<Promise<void>, [WidgetSnapshot]>().mockResolvedValue(),
    logWarning: jest.fn(),
    openBrowser: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    generateId: randomUUID,
    confirmAction: jest.fn().mockResolvedValue(true),
    onReconnect(listener: () => void) {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
  } satisfies DeviceServices;

  return {
    ...device,
    server,
    emitReconnect: () => reconnectListeners.forEach((listener) => listener()),
  };
}
