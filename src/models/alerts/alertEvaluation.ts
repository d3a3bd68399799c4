import * as z from 'zod';

import type { Feed, ReportedEvent, Strait } from '../api';
import { selectRecentEvents } from '../feedWindow';
import { zStraitStatus } from '../generated/zod.gen';
import { formatClockTime } from '../timeFormat';
import { type AlertRule, isWithinQuietHours, matchesEvent, matchesStrait } from './alertRule';

const MAX_NOTIFIED_ID_COUNT = 500;

/** What earlier checks have seen. The feed's ETag and fetch time are stored with its body. */
export const syncStateSchema = z.object({
  notifiedEventIds: z.array(z.string()),
  lastStraitStatus: z.record(z.string(), zStraitStatus),
  lastCheckAtMs: z.number().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  notifiedEventIds: [],
  lastStraitStatus: {},
  lastCheckAtMs: null,
};

export interface AlertCheck {
  rules: AlertRule[];
  feed: Feed;
  state: SyncState;
  nowMs: number;
  timeZone: string;
}

interface AlertResult {
  events: ReportedEvent[];
  straits: Strait[];
  nextState: SyncState;
}

/** Returns what to notify. nextState also records silenced matches, so that none fires later. */
export function evaluateAlerts({ rules, feed, state, nowMs, timeZone }: AlertCheck): AlertResult {
  const localTime = formatClockTime(nowMs, timeZone);
  const activeRules = rules.filter((rule) => !isWithinQuietHours(rule, localTime));
  const notifiedIds = new Set(state.notifiedEventIds);

  // A rule saved before the first sync had no cached events to record.
  const isBacklog = (rule: AlertRule, event: ReportedEvent): boolean =>
    state.lastCheckAtMs === null && Date.parse(event.reportedAt) < Date.parse(rule.createdAt);

  const events = selectCandidates(feed, nowMs)
    .filter((event) => !notifiedIds.has(event.id))
    .filter((event) =>
      activeRules.some((rule) => matchesEvent(rule, event) && !isBacklog(rule, event)),
    );
  const straits = feed.straits
    .filter(
      ({ id, status }) => id in state.lastStraitStatus && state.lastStraitStatus[id] !== status,
    )
    .filter(({ id }) => activeRules.some((rule) => matchesStrait(rule, id)));
  const statuses = Object.fromEntries(feed.straits.map(({ id, status }) => [id, status]));

  return {
    events,
    straits,
    nextState: {
      ...recordMatchingEvents({ rules, feed, state, nowMs }),
      lastStraitStatus: { ...state.lastStraitStatus, ...statuses },
      lastCheckAtMs: nowMs,
    },
  };
}

/** Adds the events that match rules to notifiedEventIds. The cap evicts no current candidate. */
export function recordMatchingEvents({
  rules,
  feed,
  state,
  nowMs,
}: Omit<AlertCheck, 'timeZone'>): SyncState {
  const notifiedIds = new Set(state.notifiedEventIds);
  const currentIds = selectCandidates(feed, nowMs)
    .filter((event) => notifiedIds.has(event.id) || rules.some((rule) => matchesEvent(rule, event)))
    .map((event) => event.id);
  const allIds = new Set([...currentIds, ...notifiedIds]);
  return { ...state, notifiedEventIds: [...allIds].slice(0, MAX_NOTIFIED_ID_COUNT) };
}

function selectCandidates(feed: Feed, nowMs: number): ReportedEvent[] {
  return selectRecentEvents(feed.events, nowMs).slice(0, MAX_NOTIFIED_ID_COUNT);
}
