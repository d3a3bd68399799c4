import { sizes } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';
import { type Box, containsBox, createBox, type Point } from '@/models/map/mercator';

import type { GlobeView } from '../camera/GlobeView';
import { isMainCluster } from '../symbols/markerClusters';
import { getSymbolCenter, type TapTarget } from '../symbols/SymbolLayout';

const MAX_NAME_COUNT = 3;

/** Returns the box of target's image, enlarged to the size of a touch target. */
export function getTargetBox({ symbol }: TapTarget, view: GlobeView): Box {
  return createBox(
    getSymbolCenter(symbol, view),
    Math.max(symbol.image.width, sizes.touchTarget) / 2,
    Math.max(symbol.image.height, sizes.touchTarget) / 2,
  );
}

/** Of the targets whose boxes contain point, returns the one whose image is nearest. */
export function findTargetAt(
  targets: TapTarget[],
  view: GlobeView,
  point: Point,
): TapTarget | undefined {
  function getDistance({ symbol }: TapTarget): number {
    const center = getSymbolCenter(symbol, view);
    return Math.max(
      Math.abs(point.x - center.x) - symbol.image.width / 2,
      Math.abs(point.y - center.y) - symbol.image.height / 2,
    );
  }

  return targets
    .filter((target) => containsBox(getTargetBox(target, view), createBox(point, 0)))
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

/** Returns the name that a screen reader announces. */
export function describeTarget(target: TapTarget): string {
  if (target.type === 'front') {
    const { id, eventCount } = target.front;
    return FRONT_NAMES[id] + (eventCount === null ? '' : `: ${formatEventCount(eventCount)}`);
  }
  const { marker, models } = target;
  if (models.length > 1 && isMainCluster(target)) {
    const names = new Set(
      models.map(({ event }) => event.locationName || FRONT_NAMES[event.theater]),
    );
    return `${formatEventCount(models.length)}: ${[...names].slice(0, MAX_NAME_COUNT).join(', ')}`;
  }
  const subject = marker.type === 'hardware' ? marker.name : marker.typeName;
  const qualifier = marker.isEstimated ? ', estimated position' : '';
  const events = models.length > 1 ? formatEventCount(models.length) : models[0].event.title;
  return `${subject}${qualifier}: ${events}`;
}

function formatEventCount(count: number): string {
  return count === 1 ? '1 event' : `${count} events`;
}
