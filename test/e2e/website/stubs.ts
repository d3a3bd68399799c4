import type { Page } from '@playwright/test';

import type { Front, ReportedEvent } from '@/models/api';
import {
  buildDayFilePath,
  buildEventFilePath,
  DAY_INDEX_PATH,
  FEED_PATH,
} from '@/models/apiRequests';
import { getUtcDate } from '@/models/calendar';

export async function stubJson(page: Page, path: string, json: unknown, status = 200) {
  await page.route(path, (route) => route.fulfill({ json, status }));
}

/** Makes events the whole archive. Calling it again with another revision publishes a change. */
export async function stubArchive(page: Page, events: ReportedEvent[], revision = 1) {
  const dayIndex = [];
  for (const date of new Set(events.map((event) => getUtcDate(event.occurredAt)))) {
    const dayEvents = events.filter((event) => getUtcDate(event.occurredAt) === date);
    const fileKey = `${date}-${revision}`;
    dayIndex.push({ date, count: dayEvents.length, fileKey });
    await stubJson(page, buildDayFilePath(fileKey), dayEvents);
  }
  await stubJson(page, DAY_INDEX_PATH, dayIndex);
  for (const event of events) await stubJson(page, buildEventFilePath(event.id), event);
}

export async function stubRetraction(page: Page, id: string, note: string) {
  await stubJson(page, buildEventFilePath(id), { id, note }, 410);
}

export async function stubFronts(page: Page, fronts: Front[]) {
  await stubJson(page, FEED_PATH, { events: [], fronts, straits: [] });
}

export async function failNextRequest(page: Page, path: string) {
  await page.route(path, (route) => route.abort(), { times: 1 });
}

export async function stallRequests(page: Page, path: string) {
  await page.route(path, () => {});
}

export async function disableWebGl(page: Page) {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}
