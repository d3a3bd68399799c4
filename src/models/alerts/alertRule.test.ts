import { buildAlertDraft, buildAlertRule } from '@test/builders';

import { FRONT_IDS } from '../api';
import {
  alertDraftSchema,
  createDraftFromRule,
  getDefaultRuleName,
  isWithinQuietHours,
} from './alertRule';

describe('isWithinQuietHours', () => {
  test.each([
    ['08:59', false],
    ['09:00', true],
    ['16:59', true],
    ['17:00', false],
  ])('for 09:00–17:00 at %s returns %s', (localTime, expected) => {
    const rule = buildAlertRule({ quietStart: '09:00', quietEnd: '17:00' });

    expect(isWithinQuietHours(rule, localTime)).toBe(expected);
  });

  test('treats an equal start and end as no quiet hours', () => {
    const rule = buildAlertRule({ quietStart: '09:00', quietEnd: '09:00' });

    expect(isWithinQuietHours(rule, '09:00')).toBe(false);
  });
});

describe('alertDraftSchema', () => {
  test.each([
    { fronts: [] },
    { minSeverity: 0 },
    { minSeverity: 6 },
    { quietStart: '24:00' },
    { quietEnd: '7:00' },
    { name: 'x'.repeat(41) },
  ])('rejects %j', (overrides) => {
    const { error } = alertDraftSchema.safeParse(buildAlertDraft(overrides));

    expect(error?.issues).toMatchObject([{ path: Object.keys(overrides) }]);
  });

  test('accepts strait changes without a front', () => {
    const draft = buildAlertDraft({ fronts: [], straitChanges: true, straitIds: ['suez'] });

    expect(alertDraftSchema.parse(draft)).toEqual(draft);
  });
});

describe('getDefaultRuleName', () => {
  test('joins the front names', () => {
    expect(getDefaultRuleName(['red_sea', 'sudan'])).toBe('Red Sea, Sudan');
  });

  test('counts the fronts that exceed 40 characters', () => {
    expect(getDefaultRuleName([...FRONT_IDS])).toBe('Ukraine, Israel–Iran, Red Sea, Sudan +3');
  });
});

test('createDraftFromRule clears a default name', () => {
  expect(createDraftFromRule(buildAlertRule({ name: 'Red Sea' })).name).toBe('');
});
