import { FRONT_NAMES } from '@/constants/vocabulary';

import type { FrontSummary } from '../events/fronts';
import { createFrontImage } from './labelImages';
import { listPlacementsAround, type SymbolLayout } from './SymbolLayout';

const LABEL_GAPS_PX = [11, 22, 34];

export function placeFrontLabels(layout: SymbolLayout, fronts: FrontSummary[]): void {
  for (const front of fronts) {
    const { id, eventCount, position } = front;
    if (!layout.projectVisiblePoint(position)) continue;
    const centered = { position, image: createFrontImage(FRONT_NAMES[id], eventCount) };
    const symbol = layout.findPlacement([
      ...(eventCount === 0 ? [centered] : []),
      ...LABEL_GAPS_PX.flatMap((gapPx) => listPlacementsAround(centered, gapPx)),
    ]);
    if (!symbol) continue;
    layout.addSymbol(symbol);
    layout.targets.push({ type: 'front', symbol, front });
    layout.locationNames.add(FRONT_NAMES[id]);
  }
}
