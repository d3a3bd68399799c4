import { buildAlertRule, buildEvent, buildFeed, buildStrait } from '@test/builders';
import { TEST_NOW_MS } from '@test/fakes/FakeClock';

import { type AlertCheck, evaluateAlerts, INITIAL_SYNC_STATE } from './alertEvaluation';

const event = buildEvent({ theater: 'red_sea', severity: 3 });
const NIGHT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const CURRENT_QUIET_HOURS = { quietStart: '11:00', quietEnd: '13:00' };

function runCheck(overrides: Partial<AlertCheck>) {
  return evaluateAlerts({
    rules: [buildAlertRule()],
    feed: buildFeed({ events: [event] }),
    state: INITIAL_SYNC_STATE,
    nowMs: TEST_NOW_MS,
    timeZone: 'UTC',
    ...overrides,
  });
}

describe('events', () => {
  test('fire at exactly minSeverity', () => {
    expect(runCheck({ rules: [buildAlertRule({ minSeverity: 3 })] }).events).toEqual([event]);
  });

  test.each([
    ['is disabled', buildAlertRule({ enabled: false })],
    ['follows another front', buildAlertRule({ fronts: ['sudan'] })],
    ['has a higher minSeverity', buildAlertRule({ minSeverity: 4 })],
  ])('do not fire for a rule that %s', (_, rule) => {
    expect(runCheck({ rules: [rule] }).events).toEqual([]);
  });

  test('fire when one matching rule is in quiet hours and another is not', () => {
    const rules = [buildAlertRule(CURRENT_QUIET_HOURS), buildAlertRule()];

    expect(runCheck({ rules }).events).toEqual([event]);
  });

  test('fire when a correction raises severity to the threshold', () => {
    const { nextState } = runCheck({ feed: buildFeed({ events: [{ ...event, severity: 2 }] }) });
    const corrected = { ...event, severity: 4 };

    const { events } = runCheck({ state: nextState, feed: buildFeed({ events: [corrected] }) });

    expect(events).toEqual([corrected]);
  });

  test('do not fire again after a change of wording', () => {
    const { nextState } = runCheck({});
    const feed = buildFeed({ events: [{ ...event, title: 'Reworded' }] });

    expect(runCheck({ state: nextState, feed }).events).toEqual([]);
  });

  test('do not fire on the first check when they were reported before the rule existed', () => {
    const rules = [buildAlertRule({ createdAt: '2024-01-17T00:00:00Z' })];

    expect(runCheck({ rules }).events).toEqual([]);
  });
});

describe.each([
  ['an ordinary night', '2024-03-29T{}+01:00', '2024-03-30T{}+01:00'],
  ['the night when clocks go forward', '2024-03-30T{}+01:00', '2024-03-31T{}+02:00'],
  ['the night when clocks go back', '2024-10-26T{}+02:00', '2024-10-27T{}+01:00'],
])('quiet hours 22:00–07:00 in Vienna on %s', (_, evening, morning) => {
  test.each([
    [evening.replace('{}', '21:59'), 1],
    [evening.replace('{}', '22:00'), 0],
    [morning.replace('{}', '06:59'), 0],
    [morning.replace('{}', '07:00'), 1],
  ])('at %s fire %d events', (time, expectedCount) => {
    const { events } = runCheck({
      rules: [buildAlertRule(NIGHT_QUIET_HOURS)],
      feed: buildFeed({ events: [{ ...event, occurredAt: time }] }),
      nowMs: Date.parse(time),
      timeZone: 'Europe/Vienna',
    });

    expect(events).toHaveLength(expectedCount);
  });
});

describe('straits', () => {
  const rule = buildAlertRule({ straitChanges: true, straitIds: ['hormuz'] });
  const closedStrait = buildStrait({ id: 'hormuz', status: 'closed' });
  const statusChange: Partial<AlertCheck> = {
    rules: [rule],
    state: { ...INITIAL_SYNC_STATE, lastStraitStatus: { hormuz: 'open' } },
    feed: buildFeed({ straits: [closedStrait] }),
  };

  test('fire when the status differs from the stored one', () => {
    expect(runCheck(statusChange).straits).toEqual([closedStrait]);
  });

  test('are only recorded on the first fetch', () => {
    expect(runCheck({ ...statusChange, state: INITIAL_SYNC_STATE })).toMatchObject({
      straits: [],
      nextState: { lastStraitStatus: { hormuz: 'closed' } },
    });
  });

  test('keep their last status, without an alert, when missing from the feed', () => {
    expect(runCheck({ ...statusChange, feed: buildFeed() })).toMatchObject({
      straits: [],
      nextState: { lastStraitStatus: { hormuz: 'open' } },
    });
  });

  test('do not fire when the rule selects another strait', () => {
    const rules = [{ ...rule, straitIds: ['suez'] }];

    expect(runCheck({ ...statusChange, rules }).straits).toEqual([]);
  });

  test('do not fire in quiet hours', () => {
    const rules = [{ ...rule, ...CURRENT_QUIET_HOURS }];

    expect(runCheck({ ...statusChange, rules }).straits).toEqual([]);
  });
});
