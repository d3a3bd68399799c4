/** How the SVG map and the Mapbox map draw the basemap and flight paths. Widths are in points. */
import type { OutlineLayerName } from './basemap';
import { mapColors } from './theme';

export const URBAN_FILL = { color: '#FFE9C8', opacity: 0.07 };

export interface BasemapLineStyle {
  layer: OutlineLayerName;
  color: string;
  width: number;
  /** The view zoom from which the line is drawn. */
  minZoom: number;
  dashPattern?: number[];
}

/** These lines pass through lakes and estuaries, so they are drawn below water. */
export const LINES_BELOW_WATER: BasemapLineStyle[] = [
  { layer: 'rivers', color: mapColors.river, width: 1.2, minZoom: 3 },
  { layer: 'regions', color: mapColors.region, width: 0.7, minZoom: 3.5 },
];

export const LINES_ABOVE_WATER: BasemapLineStyle[] = [
  { layer: 'lakeShores', color: '#3A4A55', width: 0.8, minZoom: 3 },
  { layer: 'coast', color: mapColors.coast, width: 0.9, minZoom: 0 },
  { layer: 'borders', color: mapColors.border, width: 1.3, minZoom: 0 },
  {
    layer: 'disputedBorders',
    color: mapColors.border,
    width: 1.3,
    minZoom: 0,
    dashPattern: [3, 3],
  },
];

/** Line widths are multiplied by a scale that is interpolated between these zooms. */
export const LINE_WIDTH_RAMP = { zooms: [1, 5], scales: [0.45, 1] } as const;

export const FLIGHT_PATH_STYLE = { width: 1.8, dashPattern: [4, 4] };
export const FLIGHT_HEAD_STYLE = { color: '#FFFFFF', radius: 3, haloRadius: 8, haloOpacity: 0.2 };

/** The opacity of the other events while one is selected or replayed. */
export const DIMMED_OPACITY = 0.4;
