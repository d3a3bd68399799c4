import { zEventKind, zFrontId, zHardwareType } from './generated/zod.gen';

export type {
  DayIndexEntry,
  EventKind,
  Feed,
  Front,
  FrontId,
  HardwareRef,
  HardwareType,
  ReportedEvent,
  SearchEntry,
  SourceRef,
  Strait,
} from './generated/types.gen';

export const FRONT_IDS = zFrontId.options;
export const EVENT_KINDS = zEventKind.options;
export const HARDWARE_TYPES = zHardwareType.options;
