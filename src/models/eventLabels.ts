import { HARDWARE_NAMES, STAGE_NAMES } from '@/constants/vocabulary';

import type { HardwareRef, ReportedEvent } from './api';
import type { EventStage } from './eventGeometry';

export function getStageLabel(event: ReportedEvent, stage: EventStage): string {
  return event.kind === 'ground' ? 'Location' : STAGE_NAMES[stage.type];
}

/** locationName names the target, so a launch never falls back to it. */
export function getStageDescription(event: ReportedEvent, stage: EventStage): string | undefined {
  return stage.description ?? (stage.type === 'launch' ? undefined : event.locationName);
}

/** Describes an event without coordinates, whose report may still name a country or an ocean. */
export function getAreaDescription({ locationName }: ReportedEvent): string | undefined {
  return locationName && `${locationName}; no exact position`;
}

export function getHardwareLabel({ type, side }: HardwareRef): string {
  return side ? `${HARDWARE_NAMES[type]} · ${side}` : HARDWARE_NAMES[type];
}
