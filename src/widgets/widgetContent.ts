/** What each widget says. targets/widgets/Content holds the same rules for iOS. */
import { FRONT_NAMES, KIND_NAMES } from '@/constants/vocabulary';
import { i18n } from '@/locales/i18n';
import type { EventKind, Front, FrontId, ReportedEvent } from '@/models/api';
import { getUtcDate, HOUR_MS } from '@/models/calendar';
import { selectRecentEvents } from '@/models/feedWindow';
import { findStaleFronts } from '@/models/frontActivity';
import { buildReplayLink } from '@/models/links';
import { formatList } from '@/models/listFormat';
import { formatClockTime, formatDate, formatEventAge, formatRecentTime } from '@/models/timeFormat';
import type { WidgetSnapshot } from '@/models/widgets/widgetSnapshot';

/** A widget whose feed is older than this says when it was last updated. */
const MAX_FEED_AGE_MS = HOUR_MS;

const t = i18n.getFixedT(null, 'widgets', 'content');

export interface WidgetContext {
  snapshot: WidgetSnapshot;
  nowMs: number;
  timeZone: string;
}

export interface RowContent {
  title: string;
  /** "Red Sea · 3 h" */
  detail: string;
  kind: EventKind;
  severity: number;
  link: string;
  accessibilityLabel: string;
}

/** Returns the events of the last 72 hours on frontId, or on every front, newest first. */
export function selectEvents(
  { snapshot, nowMs }: WidgetContext,
  frontId?: FrontId,
): ReportedEvent[] {
  const events = snapshot.response?.body.events ?? [];
  return selectRecentEvents(
    events.filter(({ theater }) => !frontId || theater === frontId),
    nowMs,
  );
}

export function buildRowContent(event: ReportedEvent, nowMs: number): RowContent {
  const { title, kind, severity } = event;
  const frontName = FRONT_NAMES[event.theater];
  const age = formatEventAge(event, nowMs);
  const severityLabel = i18n.t('event:severity', { severity });
  return {
    title,
    kind,
    severity,
    detail: `${frontName} · ${age}`,
    link: buildReplayLink(event.id),
    accessibilityLabel: joinLabels([title, frontName, age, KIND_NAMES[kind], severityLabel]),
  };
}

/** Returns the latest event with the notice of its front. Without an event, row is null. */
export function buildTickerContent(context: WidgetContext): {
  row: RowContent | null;
  notice: string | null;
} {
  const [event] = selectEvents(context);
  return {
    row: event ? buildRowContent(event, context.nowMs) : null,
    notice: getStaleNotice(context, event?.theater),
  };
}

/** Returns why the reports of frontId, or of any front, may be incomplete, or null. */
export function getStaleNotice(context: WidgetContext, frontId?: FrontId): string | null {
  const { snapshot, nowMs, timeZone } = context;
  if (!snapshot.response) return null;
  const { body, fetchedAtMs } = snapshot.response;
  const fronts = body.fronts.filter(({ id }) => !frontId || id === frontId);
  if (!isOutdated(context)) return describeStaleFronts(fronts);
  return t('outdated', { time: formatRecentTime(fetchedAtMs, nowMs, timeZone) });
}

function describeStaleFronts(fronts: Front[]): string | null {
  const stale = findStaleFronts(fronts);
  if (!stale) return null;
  const notice = i18n.t('feed:stale', { date: formatDate(getUtcDate(stale.sinceMs)) });
  if (stale.fronts.length === fronts.length) return notice;
  // The names come first, so that a truncated notice never appears to cover every front.
  return `${formatList(stale.fronts.map(({ name }) => name))}: ${notice}`;
}

function isOutdated({ snapshot, nowMs }: WidgetContext): boolean {
  return !snapshot.response || nowMs - snapshot.response.fetchedAtMs > MAX_FEED_AGE_MS;
}

/** Only a current feed can show that nothing was reported. */
export function summarizeCount(context: WidgetContext, eventCount: number): string {
  if (eventCount > 0) return t('eventCount', { count: eventCount });
  return isOutdated(context) ? t('needsSync') : t('empty');
}

/** "as of 09:12": the time from which the bitmap's relative times count. Null before the first sync. */
export function formatDrawTime({ snapshot, nowMs, timeZone }: WidgetContext): string | null {
  return snapshot.response && t('asOf', { time: formatClockTime(nowMs, timeZone) });
}

export function joinLabels(labels: (string | null)[]): string {
  return labels.filter(Boolean).join(', ');
}
