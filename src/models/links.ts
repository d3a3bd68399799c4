import type { FrontId } from './api';

export const APP_LINK_PREFIX = 'groundtrack://';

export const REPLAY_LINK_PREFIX = `${APP_LINK_PREFIX}replay/`;

export function buildReplayLink(eventId: string): string {
  return `${REPLAY_LINK_PREFIX}${encodeURIComponent(eventId)}`;
}

export function buildFeedLink(frontId?: FrontId): string {
  return frontId ? `${APP_LINK_PREFIX}feed/${frontId}` : `${APP_LINK_PREFIX}feed`;
}

export const WIDGET_SETTINGS_LINK = `${APP_LINK_PREFIX}settings/widgets`;

/** Returns the link to the theater picker of one placed Android widget. */
export function buildWidgetTheaterLink(widgetId: number): string {
  return `${WIDGET_SETTINGS_LINK}/${widgetId}`;
}

/** Returns the web address of an event, which opens the app where it is installed. */
export function buildShareUrl(serverUrl: string, eventId: string): string {
  return `${serverUrl}/e/${encodeURIComponent(eventId)}`;
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Returns the host of url without "www.", or url itself when it cannot be parsed. */
export function getDisplayHost(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : url;
}
