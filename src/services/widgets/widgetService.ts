import { Mutex } from 'async-mutex';

import type { Feed, FrontId } from '@/models/api';
import { parseRecords } from '@/models/apiParsing';
import {
  type WidgetBinding,
  widgetBindingSchema,
  type WidgetConfig,
  widgetConfigSchema,
} from '@/models/widgets/widgetConfig';
import { buildWidgetSnapshot, type WidgetSnapshot } from '@/models/widgets/widgetSnapshot';

import type { DeviceServices } from '../deviceServices';
import type { CachedResource } from '../local/cachedResource';
import { createPersistedStore, type PersistedStore } from '../local/persistedStore';

/** Each method rejects when storage cannot be read or written. Each change publishes a snapshot. */
export interface WidgetService {
  configs: PersistedStore<WidgetConfig[]>;
  /** Adds nothing when frontId already has a configuration. */
  addConfig(frontId: FrontId): Promise<void>;
  setConfigFront(configId: string, frontId: FrontId): Promise<void>;
  deleteConfig(configId: string): Promise<void>;
  /** Binds a placed Android widget to the configuration of frontId, which is added if missing. */
  bindWidget(widgetId: number, frontId: FrontId): Promise<void>;
  unbindWidget(widgetId: number): Promise<void>;
  loadSnapshot(): Promise<WidgetSnapshot>;
  publishSnapshot(): Promise<void>;
}

export function createWidgetService(
  device: DeviceServices,
  feedCache: CachedResource<Feed>,
): WidgetService {
  const { clock, logWarning } = device;
  const mutex = new Mutex();
  const configs = createPersistedStore<WidgetConfig[]>(device, {
    storageKey: 'widgetConfigs',
    initialState: [],
    parseState: (data) => parseRecords(widgetConfigSchema, data, logWarning),
  });
  const bindings = createPersistedStore<WidgetBinding[]>(device, {
    storageKey: 'widgetBindings',
    initialState: [],
    parseState: (data) => parseRecords(widgetBindingSchema, data, logWarning),
  });

  async function loadSnapshot(): Promise<WidgetSnapshot> {
    await feedCache.loadCache();
    return buildWidgetSnapshot({
      apiBaseUrl: device.config.apiBaseUrl,
      configs: await configs.loadState(),
      bindings: await bindings.loadState(),
      response: feedCache.store.getState().response,
    });
  }

  async function publishSnapshot(): Promise<void> {
    await device.updateWidgets(await loadSnapshot());
  }

  /** A stored change counts as successful even if publishing fails, since each sync publishes. */
  function applyChange(storeChange: () => Promise<unknown>): Promise<void> {
    return mutex.runExclusive(async () => {
      await storeChange();
      await publishSnapshot().catch((error) =>
        logWarning(`Cannot publish the widget snapshot: ${String(error)}`),
      );
    });
  }

  async function findOrAddConfig(frontId: FrontId): Promise<WidgetConfig> {
    const existingConfig = (await configs.loadState()).find((config) => config.frontId === frontId);
    if (existingConfig) return existingConfig;
    const createdAt = new Date(clock.getNowMs()).toISOString();
    const config: WidgetConfig = { id: device.generateId(), kind: 'map', frontId, createdAt };
    await configs.updateState((stored) => [...stored, config]);
    return config;
  }

  function setConfigFront(configId: string, frontId: FrontId): Promise<void> {
    return configs.updateState((stored) =>
      stored.map((config) => (config.id === configId ? { ...config, frontId } : config)),
    );
  }

  function deleteConfig(configId: string): Promise<void> {
    return configs.updateState((stored) => stored.filter(({ id }) => id !== configId));
  }

  async function bindWidget(widgetId: number, frontId: FrontId): Promise<void> {
    const { id: configId } = await findOrAddConfig(frontId);
    await bindings.updateState((stored) => [
      ...omitBinding(stored, widgetId),
      { widgetId, configId },
    ]);
  }

  function unbindWidget(widgetId: number): Promise<void> {
    return bindings.updateState((stored) => omitBinding(stored, widgetId));
  }

  return {
    configs,
    addConfig: (frontId) => applyChange(() => findOrAddConfig(frontId)),
    setConfigFront: (configId, frontId) => applyChange(() => setConfigFront(configId, frontId)),
    deleteConfig: (configId) => applyChange(() => deleteConfig(configId)),
    bindWidget: (widgetId, frontId) => applyChange(() => bindWidget(widgetId, frontId)),
    unbindWidget: (widgetId) => applyChange(() => unbindWidget(widgetId)),
    loadSnapshot,
    publishSnapshot: () => mutex.runExclusive(publishSnapshot),
  };
}

function omitBinding(bindings: WidgetBinding[], widgetId: number): WidgetBinding[] {
  return bindings.filter((binding) => binding.widgetId !== widgetId);
}
