import {
  BASEMAP_AREAS,
  BASEMAP_LAYERS,
  type BasemapArea,
  type BasemapLayerName,
  getSourceLayerName,
  HILLSHADE_MAX_ZOOM,
  HILLSHADE_TILE_PATH,
  HILLSHADE_TILE_SIZE,
  VECTOR_TILE_PATH,
} from '@/constants/basemap';
import {
  type BasemapLineStyle,
  LINE_WIDTH_RAMP,
  LINES_ABOVE_WATER,
  LINES_BELOW_WATER,
  URBAN_FILL,
} from '@/constants/basemapStyle';
import { mapColors } from '@/constants/theme';

interface StyleLayer {
  id: string;
  type: 'background' | 'fill' | 'line' | 'raster';
  source?: string;
  'source-layer'?: BasemapLayerName;
  minzoom?: number;
  filter?: unknown[];
  paint: Record<string, unknown>;
}

interface MapboxStyle {
  version: 8;
  sources: Record<string, object>;
  layers: StyleLayer[];
}

/**
 * Mapbox has no multiply blend. This brightness turns level ground into the grey of the land, and
 * the darker sea compensates for the part of that grey which covers it.
 */
const HILLSHADE_PAINT = {
  'raster-opacity': 0.3,
  'raster-contrast': 0.5,
  'raster-brightness-max': 0.37,
};
const SEA_BELOW_HILLSHADE = '#010A12';

/**
 * Returns a style that requests nothing but tiles from apiBaseUrl: no glyphs and no sprite.
 * Each area is a source of its own, drawn over the coarser areas, so no request gets a 404.
 */
export function buildMapboxStyle(apiBaseUrl: string): MapboxStyle {
  const background: StyleLayer = {
    id: 'background',
    type: 'background',
    paint: { 'background-color': SEA_BELOW_HILLSHADE },
  };
  return {
    version: 8,
    sources: Object.assign({}, ...BASEMAP_AREAS.map((area) => buildAreaSources(area, apiBaseUrl))),
    layers: [background, ...BASEMAP_AREAS.flatMap(buildAreaLayers)],
  };
}

function getHillshadeSourceId(area: BasemapArea): string {
  return `${area.id}-hillshade`;
}

function buildAreaSources(area: BasemapArea, apiBaseUrl: string): MapboxStyle['sources'] {
  const vectorSource = {
    type: 'vector',
    tiles: [apiBaseUrl + VECTOR_TILE_PATH],
    bounds: area.bounds,
    minzoom: area.minZoom,
    maxzoom: area.maxZoom,
  };
  const hillshadeSource = {
    type: 'raster',
    tiles: [apiBaseUrl + HILLSHADE_TILE_PATH],
    tileSize: HILLSHADE_TILE_SIZE,
    bounds: area.bounds,
    minzoom: Math.min(area.minZoom, HILLSHADE_MAX_ZOOM),
    maxzoom: Math.min(area.maxZoom, HILLSHADE_MAX_ZOOM),
  };
  return { [area.id]: vectorSource, [getHillshadeSourceId(area)]: hillshadeSource };
}

function buildAreaLayers(area: BasemapArea): StyleLayer[] {
  const hillshadeLayer: StyleLayer = {
    id: 'hillshade',
    type: 'raster',
    source: getHillshadeSourceId(area),
    paint: HILLSHADE_PAINT,
  };
  const layers = [
    buildFillLayer('ocean', SEA_BELOW_HILLSHADE),
    buildFillLayer('land', mapColors.land),
    hillshadeLayer,
    buildFillLayer('urban', URBAN_FILL.color, URBAN_FILL.opacity),
    ...LINES_BELOW_WATER.map(buildLineLayer),
    buildFillLayer('lakes', mapColors.ocean),
    ...LINES_ABOVE_WATER.map(buildLineLayer),
  ];
  return layers
    .filter(({ 'source-layer': name }) => !name || BASEMAP_LAYERS[name].minZoom <= area.maxZoom)
    .map((layer) => ({
      source: area.id,
      ...layer,
      id: `${area.id}-${layer.id}`,
      minzoom: Math.max(area.minZoom, layer.minzoom ?? 0),
    }));
}

function buildFillLayer(name: BasemapLayerName, color: string, opacity = 1): StyleLayer {
  const paint = { 'fill-color': color, 'fill-opacity': opacity };
  return { id: name, type: 'fill', 'source-layer': name, paint };
}

function buildLineLayer({
  layer,
  color,
  width,
  minZoom,
  dashPattern,
}: BasemapLineStyle): StyleLayer {
  const isDisputed = layer === 'disputedBorders';
  const { zooms, scales } = LINE_WIDTH_RAMP;
  const widthStops = [zooms[0], width * scales[0], zooms[1], width * scales[1]];
  return {
    id: layer,
    type: 'line',
    'source-layer': getSourceLayerName(layer),
    minzoom: minZoom,
    filter: ['==', ['to-boolean', ['get', 'disputed']], isDisputed],
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], ...widthStops],
      ...(dashPattern && { 'line-dasharray': convertToLineWidths(dashPattern, width) }),
    },
  };
}

/** Mapbox measures a dash pattern in line widths. */
export function convertToLineWidths(dashPattern: number[], lineWidth: number): number[] {
  return dashPattern.map((length) => length / lineWidth);
}
