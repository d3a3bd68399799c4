import { Mutex } from 'async-mutex';

import {
  evaluateAlerts,
  INITIAL_SYNC_STATE,
  recordMatchingEvents,
  type SyncState,
  syncStateSchema,
} from '@/models/alerts/alertEvaluation';
import {
  type AlertDraft,
  type AlertRule,
  alertRuleSchema,
  getDefaultRuleName,
} from '@/models/alerts/alertRule';
import type { Feed } from '@/models/api';
import { parseRecords } from '@/models/apiParsing';

import type { DeviceServices } from '../deviceServices';
import type { CachedResource } from '../local/cachedResource';
import { createPersistedStore, type PersistedStore } from '../local/persistedStore';
import { buildEventNotification, buildStraitNotification } from './notificationContent';

/** Each method rejects when storage cannot be read or written, and then changes no rule. */
export interface AlertService {
  rules: PersistedStore<AlertRule[]>;
  syncState: PersistedStore<SyncState>;
  /** Creates a rule, or with ruleId replaces that rule's fields. */
  saveRule(draft: AlertDraft, ruleId?: string): Promise<void>;
  setRuleEnabled(rule: AlertRule, enabled: boolean): Promise<void>;
  deleteRule(ruleId: string): Promise<void>;
  /** Posts at most one notification for the new events of feed, and one for its strait changes. */
  checkFeed(feed: Feed): Promise<void>;
}

export function createAlertService(
  device: DeviceServices,
  feedCache: CachedResource<Feed>,
): AlertService {
  const { clock, notifier, logWarning } = device;
  const mutex = new Mutex();
  const rules = createPersistedStore<AlertRule[]>(device, {
    storageKey: 'alertRules',
    initialState: [],
    parseState: (data) => parseRecords(alertRuleSchema, data, logWarning),
  });
  const syncState = createPersistedStore(device, {
    storageKey: 'syncState',
    initialState: INITIAL_SYNC_STATE,
    parseState: (data) => syncStateSchema.parse(data),
  });

  /** Records the cached matches of rule first, so that no backlog fires. */
  async function storeRule(rule: AlertRule): Promise<void> {
    await feedCache.loadCache();
    const feed = feedCache.store.getState().response?.body;
    if (feed) {
      await syncState.updateState((state) =>
        recordMatchingEvents({ rules: [rule], feed, state, nowMs: clock.getNowMs() }),
      );
    }
    await rules.updateState((stored) =>
      stored.some(({ id }) => id === rule.id)
        ? stored.map((other) => (other.id === rule.id ? rule : other))
        : [...stored, rule],
    );
  }

  async function saveRule(draft: AlertDraft, ruleId?: string): Promise<void> {
    const existingRule = (await rules.loadState()).find(({ id }) => id === ruleId);
    const identity = existingRule ?? {
      id: device.generateId(),
      enabled: true,
      createdAt: new Date(clock.getNowMs()).toISOString(),
    };
    const name = draft.name || getDefaultRuleName(draft.fronts);
    await storeRule(alertRuleSchema.parse({ ...identity, ...draft, name }));
  }

  async function checkFeed(feed: Feed): Promise<void> {
    const { events, straits, nextState } = evaluateAlerts({
      feed,
      rules: await rules.loadState(),
      state: await syncState.loadState(),
      nowMs: clock.getNowMs(),
      timeZone: clock.getTimeZone(),
    });
    // The state is stored before posting: an interruption may lose an alert but never repeats one.
    await syncState.updateState(() => nextState);
    for (const notification of [buildEventNotification(events), buildStraitNotification(straits)]) {
      if (notification && (await notifier.getPermissionStatus()) === 'granted') {
        await notifier.showNotification(notification);
      }
    }
  }

  return {
    rules,
    syncState,
    saveRule: (draft, ruleId) => mutex.runExclusive(() => saveRule(draft, ruleId)),
    setRuleEnabled: (rule, enabled) => mutex.runExclusive(() => storeRule({ ...rule, enabled })),
    deleteRule: (ruleId) => rules.updateState((stored) => stored.filter(({ id }) => id !== ruleId)),
    checkFeed: (feed) => mutex.runExclusive(() => checkFeed(feed)),
  };
}
