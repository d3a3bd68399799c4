import { type BufferGeometry, Vector3, Vector4 } from 'three';

import { markerColors } from '@/constants/theme';
import { EARTH_RADIUS_KM } from '@/models/eventGeometry';

import { GeometryBuilder, QUAD_CORNERS } from '../rendering/GeometryBuilder';
import { parseColor } from '../rendering/uniforms';
import type { EventModel, Marker } from './eventModel';
import { KIND_MOTIONS, type Waves } from './kindMotions';

export const DISC_TYPES = { GLOW: 0, ESTIMATED_AREA: 1, EXPANDING_WAVE: 2, CONTRACTING_WAVE: 3 };

/** The ring says that a position is approximate. Reports give no error bound, so it is nominal. */
export const ESTIMATED_AREA_RADIUS = 32 / EARTH_RADIUS_KM;

const LAUNCH_WAVES: Waves = { count: 2, intervalMs: 220, durationMs: 1000, radiusPx: 48 };
const INTERCEPTION_WAVES: Waves = { count: 2, intervalMs: 160, durationMs: 1100, radiusPx: 64 };
const CONTRACTION_DURATION_MS = 550;

interface Disc {
  type: number;
  /** From the moment at which the marker appears. */
  delayMs: number;
  durationMs: number;
  radiusPx: number;
}

/** Returns the glows, estimated areas and waves of models, for shaders/groundDisc.vert. */
export function buildDiscGeometry(models: EventModel[]): BufferGeometry {
  const builder = new GeometryBuilder();
  const markerCounts = countMarkersByPosition(models);
  for (const model of models) {
    for (const marker of model.markers) {
      const color = parseColor(markerColors[marker.type]);
      // Many events share one estimated launch area, whose rings would add up to a solid disc.
      const areaOpacity = 1 / Math.sqrt(markerCounts.get(getPositionKey(marker)) ?? 1);
      for (const { type, delayMs, durationMs, radiusPx } of listDiscs(model, marker)) {
        const isArea = type === DISC_TYPES.ESTIMATED_AREA;
        const position = isArea ? marker.position.clone().normalize() : marker.position;
        const shape = isArea
          ? new Vector4(type, radiusPx, ESTIMATED_AREA_RADIUS, areaOpacity)
          : new Vector4(type, radiusPx, 0, 1);
        const timing = new Vector3(model.index, marker.timeMs + delayMs, durationMs);
        builder.addStrip(
          QUAD_CORNERS.map((corner) => ({ position, corner, color, shape, timing })),
        );
      }
    }
  }
  return builder.buildGeometry();
}

function getPositionKey({ position }: Marker): string {
  return position.toArray().join();
}

function countMarkersByPosition(models: EventModel[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of models.flatMap(({ markers }) => markers.map(getPositionKey))) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function listDiscs({ event, path, markers }: EventModel, marker: Marker): Disc[] {
  const area = { type: DISC_TYPES.ESTIMATED_AREA, delayMs: 0, durationMs: 400, radiusPx: 22 };
  if (marker.type === 'hardware') {
    const isFirstInArea = markers.find((other) => isSameArea(other, marker)) === marker;
    return marker.isEstimated && isFirstInArea ? [area] : [];
  }

  const glowRadiusPx = marker.type === 'impact' ? 20 + 4 * event.severity : 22;
  const glow = { type: DISC_TYPES.GLOW, delayMs: 0, durationMs: 1200, radiusPx: glowRadiusPx };
  const { count, intervalMs, durationMs, radiusPx } = {
    launch: LAUNCH_WAVES,
    interception: INTERCEPTION_WAVES,
    impact: KIND_MOTIONS[event.kind].waves,
  }[marker.type];
  const discs = [marker.isEstimated ? area : glow];
  for (let index = 0; index < count; index++) {
    const delayMs = index * intervalMs;
    discs.push({ type: DISC_TYPES.EXPANDING_WAVE, delayMs, durationMs, radiusPx });
  }

  // A strike from an unreported direction closes in from every side, which invents no path.
  if (path.length === 0 && marker.type !== 'launch' && event.kind !== 'ground') {
    discs.push({
      type: DISC_TYPES.CONTRACTING_WAVE,
      delayMs: -CONTRACTION_DURATION_MS,
      durationMs: CONTRACTION_DURATION_MS,
      radiusPx,
    });
  }
  return discs;
}

function isSameArea(marker: Marker, other: Marker): boolean {
  return marker.position.angleTo(other.position) < ESTIMATED_AREA_RADIUS;
}
