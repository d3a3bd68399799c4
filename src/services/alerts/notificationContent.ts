import { FRONT_NAMES } from '@/constants/vocabulary';
import { i18n } from '@/locales/i18n';
import { FRONT_IDS, type ReportedEvent, type Strait } from '@/models/api';
import { formatList } from '@/models/listFormat';

import type { AlertNotification } from './notifier';

const MAX_LISTED_TITLE_COUNT = 2;

const t = i18n.getFixedT(null, 'alerts', 'notification');

function buildBody(lines: string[]): string {
  return [...lines, t('disclaimer')].join('\n');
}

/** Returns one notification for all of events, or null when there are none. */
export function buildEventNotification(events: ReportedEvent[]): AlertNotification | null {
  const [event] = events;
  if (!event) return null;
  const body = buildBody(events.slice(0, MAX_LISTED_TITLE_COUNT).map(({ title }) => title));
  if (events.length === 1) {
    const title = `${FRONT_NAMES[event.theater]}: ${t(`kinds.${event.kind}`)}`;
    return { title, body, target: { type: 'event', event } };
  }
  const frontIds = FRONT_IDS.filter((id) => events.some(({ theater }) => theater === id));
  const fronts = formatList(frontIds.map((id) => FRONT_NAMES[id]));
  return { title: t('events', { count: events.length, fronts }), body, target: { type: 'feed' } };
}

/** Returns one notification for all of straits, or null when there are none. */
export function buildStraitNotification(straits: Strait[]): AlertNotification | null {
  const lines = straits.map(({ name, status }) => t('strait', { name, status }));
  const [firstLine] = lines;
  if (firstLine === undefined) return null;
  const target = { type: 'theaters' } as const;
  if (lines.length === 1) return { title: firstLine, body: buildBody([]), target };
  return { title: t('straits', { count: lines.length }), body: buildBody(lines), target };
}

export function buildTestNotification(): AlertNotification {
  return { title: t('testTitle'), body: buildBody([t('testBody')]), target: { type: 'feed' } };
}
