import { colors, markerColors } from '@/constants/theme';

import type { EventModel, Marker } from '../events/eventModel';
import { createLabelImage, wrapText } from './labelImages';
import { isMainCluster } from './markerClusters';
import { listPlacementsAround, type MarkerTarget, type SymbolLayout } from './SymbolLayout';
import type { TextLine, TextStyle } from './text';

const LOCATION_STYLE: TextStyle = { weight: 600, sizePx: 12, color: colors.text };
const HARDWARE_STYLE: TextStyle = { weight: 500, sizePx: 11, color: markerColors.hardware };
/** The impact's own red would be illegible over its waves. */
const HEADING_COLORS = { ...markerColors, impact: '#FFB1A6' };
const MAX_LINE_LENGTH = 22;
const LABEL_GAP_PX = 4;

/** Labels each marker of the focused event or, without one, the location of each event. */
export function placeEventLabels(layout: SymbolLayout, focus: EventModel | null): void {
  for (const target of layout.targets) {
    if (target.type !== 'events') continue;
    const { marker, models } = target;
    if (models[0] === focus) {
      placeLabel(layout, target, getFocusLines(marker));
    } else if (!focus && isMainCluster(target) && !layout.locationNames.has(marker.name)) {
      const isNameShared = models.every(({ mainMarker }) => mainMarker.name === marker.name);
      if (isNameShared) placeLabel(layout, target, getNameLines(marker));
    }
  }
}

function getNameLines({ type, name }: Marker): TextLine[] {
  const style = type === 'hardware' ? HARDWARE_STYLE : LOCATION_STYLE;
  return name === '' ? [] : wrapText(name, style, MAX_LINE_LENGTH);
}

function getFocusLines(marker: Marker): TextLine[] {
  if (marker.type === 'hardware') return getNameLines(marker);
  const heading: TextLine = {
    text: marker.typeName.toUpperCase(),
    weight: 600,
    sizePx: 9,
    letterSpacingPx: 1.2,
    color: HEADING_COLORS[marker.type],
  };
  const note: TextLine = {
    text: 'Estimated position',
    weight: 500,
    sizePx: 10,
    color: markerColors.hardware,
  };
  return [heading, ...getNameLines(marker), ...(marker.isEstimated ? [note] : [])];
}

function placeLabel(layout: SymbolLayout, target: MarkerTarget, lines: TextLine[]): void {
  if (lines.length === 0) return;
  const { symbol, marker } = target;
  const gapPx = symbol.image.width / 2 + LABEL_GAP_PX;
  const label = layout.findPlacement(
    listPlacementsAround({ ...symbol, image: createLabelImage(lines) }, gapPx),
  );
  if (!label) return;
  const side = Math.sign((label.offset?.x ?? 0) - (symbol.offset?.x ?? 0));
  layout.addSymbol({ ...label, image: createLabelImage(lines, (1 - side) / 2) });
  layout.locationNames.add(marker.name);
}
