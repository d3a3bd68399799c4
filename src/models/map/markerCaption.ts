import { ESTIMATED_LAUNCH_CAPTION } from '@/constants/vocabulary';

import { getDistanceKm } from '../eventGeometry';
import type { BasemapLabel } from './bundledTiles';
import type { MapMarker } from './markerLayout';
import { unprojectFromWorld } from './mercator';

const MAX_CAPTION_LENGTH = 36;
/** An exact position within this distance of a town's centre is in that town. */
const TOWN_RADIUS_KM = 4;

/**
 * Returns the name to show beside marker: the one in the report, else that of the town at an exact
 * position. An estimate never takes a town's name, which would name a site that nobody reported.
 */
export function getMarkerCaption(marker: MapMarker, towns: BasemapLabel[]): string | undefined {
  if (marker.type === 'hardware') return truncateCaption(marker.hardware.label);
  const { stage, event } = marker;
  if (marker.isPrimary && stage.type !== 'launch' && event.locationName) {
    return truncateCaption(event.locationName);
  }
  if (stage.isEstimated) return stage.type === 'launch' ? ESTIMATED_LAUNCH_CAPTION : undefined;
  return towns.find(
    (town) => getDistanceKm(stage, unprojectFromWorld(town.worldPoint)) < TOWN_RADIUS_KM,
  )?.name;
}

function truncateCaption(text: string): string {
  if (text.length <= MAX_CAPTION_LENGTH) return text;
  return `${text.slice(0, MAX_CAPTION_LENGTH - 1).trimEnd()}…`;
}
