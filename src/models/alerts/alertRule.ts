import * as z from 'zod';

import { FRONT_NAMES } from '@/constants/vocabulary';

import type { FrontId, ReportedEvent } from '../api';
import { zFrontId } from '../generated/zod.gen';

export const MAX_NAME_LENGTH = 40;

const clockTimeSchema = z.iso.time({ precision: -1 });

/** The fields that the editor changes. */
export const alertDraftSchema = z
  .object({
    name: z.string().trim().max(MAX_NAME_LENGTH),
    fronts: z.array(zFrontId),
    minSeverity: z.int().min(1).max(5),
    quietStart: clockTimeSchema.nullable(),
    quietEnd: clockTimeSchema.nullable(),
    straitChanges: z.boolean(),
    straitIds: z.array(z.string()),
  })
  .refine((draft) => draft.fronts.length > 0 || draft.straitChanges, {
    path: ['fronts'],
    error: 'fronts must not be empty unless straitChanges is true',
  });

export const alertRuleSchema = alertDraftSchema.safeExtend({
  id: z.string(),
  enabled: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type AlertDraft = z.infer<typeof alertDraftSchema>;
export type AlertRule = z.infer<typeof alertRuleSchema>;

export const NEW_ALERT_DRAFT: AlertDraft = {
  name: '',
  fronts: [],
  minSeverity: 3,
  quietStart: null,
  quietEnd: null,
  straitChanges: false,
  straitIds: [],
};

/** Returns the names of frontIds, ending in "+N" for those that exceed MAX_NAME_LENGTH. */
export function getDefaultRuleName(frontIds: FrontId[]): string {
  const names = frontIds.map((frontId) => FRONT_NAMES[frontId]);
  for (let nameCount = names.length; nameCount > 0; nameCount--) {
    const suffix = nameCount < names.length ? ` +${names.length - nameCount}` : '';
    const name = names.slice(0, nameCount).join(', ') + suffix;
    if (name.length <= MAX_NAME_LENGTH) return name;
  }
  return 'Straits';
}

/** Returns rule as a draft. A default name is blank, so that it follows a change of fronts. */
export function createDraftFromRule(rule: AlertRule): AlertDraft {
  const name = rule.name === getDefaultRuleName(rule.fronts) ? '' : rule.name;
  return alertDraftSchema.parse({ ...rule, name });
}

export function matchesEvent(rule: AlertRule, event: ReportedEvent): boolean {
  return rule.enabled && rule.fronts.includes(event.theater) && event.severity >= rule.minSeverity;
}

export function matchesStrait(rule: AlertRule, straitId: string): boolean {
  return rule.enabled && rule.straitChanges && rule.straitIds.includes(straitId);
}

/** Returns whether localTime (HH:MM) is in [quietStart, quietEnd), which may cross midnight. */
export function isWithinQuietHours(
  { quietStart, quietEnd }: AlertRule,
  localTime: string,
): boolean {
  if (quietStart === null || quietEnd === null) return false;
  return quietStart <= quietEnd
    ? localTime >= quietStart && localTime < quietEnd
    : localTime >= quietStart || localTime < quietEnd;
}
