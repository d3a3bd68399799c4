import { buildAlertDraft, buildEvent, buildFeed } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import * as fc from 'fast-check';

import type { AlertDraft } from '@/models/alerts/alertRule';
import { FRONT_IDS, type ReportedEvent } from '@/models/api';
import { MINUTE_MS } from '@/models/calendar';

import { createServices } from '../createServices';
import * as notificationContent from './notificationContent';

const RUN_OPTIONS = { seed: 20240115, numRuns: 100 };
const MINUTES_PER_DAY = 24 * 60;

/** Zones without clock changes, so that the expected local time needs no Intl. */
const ZONES = [
  { timeZone: 'UTC', offsetMinutes: 0 },
  { timeZone: 'Asia/Kathmandu', offsetMinutes: 345 },
  { timeZone: 'Pacific/Honolulu', offsetMinutes: -600 },
];

const severityArbitrary = fc.integer({ min: 1, max: 5 });
const minuteArbitrary = fc.nat(MINUTES_PER_DAY - 1);
const ruleArbitrary = fc.record({
  fronts: fc.subarray([...FRONT_IDS], { minLength: 1 }),
  minSeverity: severityArbitrary,
  quietStartMinute: minuteArbitrary,
  quietDurationMinutes: minuteArbitrary,
});
const checkArbitrary = fc.record({
  elapsedMinutes: fc.nat(2 * MINUTES_PER_DAY),
  zone: fc.constantFrom(...ZONES),
  followsRestart: fc.boolean(),
  newEvents: fc.array(
    fc.record({ theater: fc.constantFrom(...FRONT_IDS), severity: severityArbitrary }),
  ),
});
const scenarioArbitrary = fc.record({
  rules: fc.array(ruleArbitrary, { minLength: 1, maxLength: 3 }),
  checks: fc.array(checkArbitrary, { minLength: 2 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Rule = Scenario['rules'][number];

function formatMinute(minute: number) {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

function buildDraft({
  fronts,
  minSeverity,
  quietStartMinute,
  quietDurationMinutes,
}: Rule): AlertDraft {
  const quietStart = formatMinute(quietStartMinute);
  const quietEnd = formatMinute(quietStartMinute + quietDurationMinutes);
  return buildAlertDraft({ fronts, minSeverity, quietStart, quietEnd });
}

/** The alert condition, restated with modular arithmetic. localMinute counts from the epoch. */
function isAlertExpected(rule: Rule, event: ReportedEvent, localMinute: number) {
  const isQuiet =
    (localMinute - rule.quietStartMinute) % MINUTES_PER_DAY < rule.quietDurationMinutes;
  return !isQuiet && rule.fronts.includes(event.theater) && event.severity >= rule.minSeverity;
}

async function runScenario({ rules, checks }: Scenario) {
  const device = await createFakeDevice();
  const buildNotification = jest.spyOn(notificationContent, 'buildEventNotification').mockClear();
  let { alerts } = createServices(device);
  for (const rule of rules) await alerts.saveRule(buildDraft(rule));

  const events: ReportedEvent[] = [];
  const expectedIds: string[] = [];
  for (const { elapsedMinutes, zone, followsRestart, newEvents } of checks) {
    device.clock.nowMs += elapsedMinutes * MINUTE_MS;
    device.clock.timeZone = zone.timeZone;
    const time = new Date(device.clock.nowMs).toISOString();
    const localMinute = device.clock.nowMs / MINUTE_MS + zone.offsetMinutes;
    for (const fields of newEvents) {
      const id = `event-${events.length}`;
      const event = buildEvent({ ...fields, id, occurredAt: time, reportedAt: time });
      events.push(event);
      if (rules.some((rule) => isAlertExpected(rule, event, localMinute))) expectedIds.push(id);
    }
    if (followsRestart) alerts = createServices(device).alerts;
    await alerts.checkFeed(buildFeed({ events }));
  }

  const notifiedIds = buildNotification.mock.calls.flatMap(([batch]) => batch.map(({ id }) => id));
  return { expectedIds, notifiedIds };
}

async function assertProperty(
  assertResult: (result: Awaited<ReturnType<typeof runScenario>>) => void,
) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    assertResult(await runScenario(scenario));
  });
  await fc.assert(property, RUN_OPTIONS);
}

test('no event notifies twice', () =>
  assertProperty(({ notifiedIds }) => {
    expect(notifiedIds).toEqual([...new Set(notifiedIds)]);
  }));

test('no event notifies unless a matching rule is outside its quiet hours', () =>
  assertProperty(({ expectedIds, notifiedIds }) => {
    expect(notifiedIds.filter((id) => !expectedIds.includes(id))).toEqual([]);
  }));

test('no qualifying event is missed', () =>
  assertProperty(({ expectedIds, notifiedIds }) => {
    expect(expectedIds.filter((id) => !notifiedIds.includes(id))).toEqual([]);
  }));
