import type { Vector3 } from 'three';

import { HARDWARE_NAMES } from '@/constants/vocabulary';
import type { HardwareType, ReportedEvent } from '@/models/api';
import {
  EARTH_RADIUS_KM,
  getEventStages,
  getFlightPath,
  type StageType,
} from '@/models/eventGeometry';
import { getStageLabel } from '@/models/eventLabels';
import type { ReplayEntry } from '@/models/replayTimeline';

import { convertToVector } from '../camera/sphere';
import { buildTrajectory, type PathPoint, SEGMENTS_PER_LEG } from './trajectory';

interface MarkerBase {
  /** The display name of type, such as "Launch" or "Ship". */
  typeName: string;
  /** The place or hardware as the report names it. A launch site has none. */
  name: string;
  position: Vector3;
  isEstimated: boolean;
  /** When the marker appears, from the launch. */
  timeMs: number;
}

interface StageMarker extends MarkerBase {
  type: StageType;
}

interface HardwareMarker extends MarkerBase {
  type: 'hardware';
  hardwareType: HardwareType;
}

export type Marker = StageMarker | HardwareMarker;

/** An event in world space, with times measured from its launch. */
export interface EventModel {
  event: ReportedEvent;
  /** The event's index in the day's time order. */
  index: number;
  /** The stages from last to first, then the hardware. */
  markers: Marker[];
  /** The first of markers, which stands for the event in a cluster. */
  mainMarker: Marker;
  /** The stages before mainMarker. */
  earlierStages: Marker[];
  hardware: Marker[];
  /** Empty without a flight. */
  path: PathPoint[];
  isPathDashed: boolean;
}

/** The altitude of an interception whose flight is unknown. */
const DEFAULT_BURST_ALTITUDE = 30 / EARTH_RADIUS_KM;
const HARDWARE_TIME_MS = -350;

/** entry.event must have coordinates, as every event of a timeline has. */
export function buildEventModel(entry: ReplayEntry, index: number): EventModel {
  const { event } = entry;
  const { launch, interception, impact } = entry.stageTimesMs;
  const stageTimesMs = { launch: 0, interception: interception - launch, impact: impact - launch };
  const flightPath = getFlightPath(event);
  const path = flightPath ? buildTrajectory(flightPath, event.kind, stageTimesMs) : [];

  const stages = getEventStages(event);
  const stageMarkers = stages.map((stage): Marker => ({
    type: stage.type,
    typeName: getStageLabel(event, stage),
    name: stage === stages.at(-1) && stage.type !== 'launch' ? (event.locationName ?? '') : '',
    position:
      stage.type === 'interception'
        ? (path[SEGMENTS_PER_LEG]?.position ?? convertToVector(stage, DEFAULT_BURST_ALTITUDE))
        : convertToVector(stage),
    isEstimated: stage.isEstimated,
    timeMs: stageTimesMs[stage.type],
  }));
  const hardwareMarkers = event.hardware.map((hardware): Marker => ({
    type: 'hardware',
    hardwareType: hardware.type,
    typeName: HARDWARE_NAMES[hardware.type],
    name: hardware.label,
    position: convertToVector(hardware),
    isEstimated: hardware.estimated,
    timeMs: HARDWARE_TIME_MS,
  }));
  const markers = [...stageMarkers.toReversed(), ...hardwareMarkers];
  const [mainMarker] = markers;
  if (!mainMarker) throw new Error(`Event ${event.id} has no coordinates`);
  return {
    event,
    index,
    markers,
    mainMarker,
    earlierStages: stageMarkers.slice(0, -1),
    hardware: hardwareMarkers,
    path,
    isPathDashed: flightPath?.isDashed ?? false,
  };
}
