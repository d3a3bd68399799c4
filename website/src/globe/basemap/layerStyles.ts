import type { BasemapLayerName } from '@/constants/basemap';
import { mapColors } from '@/constants/theme';

export interface LayerStyle {
  layer: BasemapLayerName;
  color: string;
}

interface LineStyle extends LayerStyle {
  widthPx: number;
  /** Selects the disputed borders, which are dashed. */
  isDisputed?: boolean;
}

const URBAN_COLOR = '#3A3B3B';
const ROAD_COLOR = '#404244';
const LAKE_SHORE_COLOR = '#3A4A55';

/** Both lists are in drawing order. A vertex refers to its style by index. */
export const FILL_STYLES: LayerStyle[] = [
  { layer: 'ocean', color: mapColors.ocean },
  { layer: 'land', color: mapColors.land },
  { layer: 'urban', color: URBAN_COLOR },
  { layer: 'lakes', color: mapColors.ocean },
];

export const LINE_STYLES: LineStyle[] = [
  // The outline antialiases the fill.
  { layer: 'urban', color: URBAN_COLOR, widthPx: 0.8 },
  { layer: 'rivers', color: mapColors.river, widthPx: 1.2 },
  { layer: 'lakes', color: LAKE_SHORE_COLOR, widthPx: 0.8 },
  { layer: 'roads', color: ROAD_COLOR, widthPx: 0.7 },
  { layer: 'regions', color: mapColors.region, widthPx: 0.7 },
  { layer: 'coast', color: mapColors.coast, widthPx: 0.9 },
  { layer: 'borders', color: mapColors.border, widthPx: 1.3 },
  { layer: 'borders', color: mapColors.border, widthPx: 1.3, isDisputed: true },
];
