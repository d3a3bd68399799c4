import { colors } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';

import type { FrontSummary } from '../events/fronts';
import { createFrontImage } from './frontImages';
import { createDotImage } from './markerImages';
import { listPlacementsAround, type SymbolLayout } from './SymbolLayout';

const LABEL_GAPS_PX = [9, 18, 30, 46];
/** Anchors the label of a front that has no event. */
const DOT_IMAGE = createDotImage(colors.textSecondary, 5);

export function placeFrontLabels(layout: SymbolLayout, fronts: FrontSummary[]): void {
  const visibleFronts = fronts.filter(({ position }) => layout.projectVisiblePoint(position));
  for (const { position } of visibleFronts.filter(({ eventCount }) => !eventCount)) {
    const dot = { position, image: DOT_IMAGE };
    if (layout.hasSpaceFor(dot)) layout.addSymbol(dot);
  }
  for (const front of visibleFronts) {
    const { id, eventCount, position } = front;
    const centered = { position, image: createFrontImage(FRONT_NAMES[id], eventCount) };
    const symbol = layout.findPlacement(
      LABEL_GAPS_PX.flatMap((gapPx) => listPlacementsAround(centered, gapPx)),
    );
    if (!symbol) continue;
    layout.addTarget({ type: 'front', symbol, front });
    layout.locationNames.add(FRONT_NAMES[id]);
  }
}
