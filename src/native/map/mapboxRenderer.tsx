import { CircleLayer, LineLayer, MarkerView, ShapeSource } from '@rnmapbox/maps';
import type { Feature, FeatureCollection, Position } from 'geojson';
import type { ReactNode } from 'react';

import type { AnchorProps, ArcLayerProps, MapRenderer } from '@/components/map/overlay/mapRenderer';
import { FLIGHT_HEAD_STYLE, FLIGHT_PATH_STYLE } from '@/constants/basemapStyle';
import { markerColors } from '@/constants/theme';
import { type Point, unprojectFromWorld } from '@/models/map/mercator';

import { convertToLineWidths } from './mapboxStyle';

const LINE_STYLE = { lineColor: markerColors.launch, lineWidth: FLIGHT_PATH_STYLE.width };
const DASH_ARRAY = convertToLineWidths(FLIGHT_PATH_STYLE.dashPattern, FLIGHT_PATH_STYLE.width);
const HEAD_STYLE = {
  circleColor: FLIGHT_HEAD_STYLE.color,
  circleRadius: FLIGHT_HEAD_STYLE.radius,
  circleStrokeColor: FLIGHT_HEAD_STYLE.color,
  circleStrokeWidth: FLIGHT_HEAD_STYLE.haloRadius - FLIGHT_HEAD_STYLE.radius,
  circleStrokeOpacity: FLIGHT_HEAD_STYLE.haloOpacity,
};

export const MAPBOX_RENDERER: MapRenderer = { Anchor: MapboxAnchor, ArcLayer: MapboxArcLayer };

export function convertToPosition(worldPoint: Point): Position {
  const { lat, lon } = unprojectFromWorld(worldPoint);
  return [lon, lat];
}

/** Overlap is allowed because layOutScene has already resolved every collision. */
function MapboxAnchor({ worldPoint, isTappable = false, children }: AnchorProps): ReactNode {
  return (
    <MarkerView
      allowOverlap
      coordinate={convertToPosition(worldPoint)}
      pointerEvents={isTappable ? 'auto' : 'none'}
    >
      {children}
    </MarkerView>
  );
}

function MapboxArcLayer(props: ArcLayerProps): ReactNode {
  const { id, opacity } = props;
  return (
    <ShapeSource id={id} shape={buildArcFeatures(props)}>
      <LineLayer
        id={`${id}-solid`}
        filter={['==', ['get', 'part'], 'solid']}
        style={{ ...LINE_STYLE, lineOpacity: opacity }}
      />
      <LineLayer
        id={`${id}-dashed`}
        filter={['==', ['get', 'part'], 'dashed']}
        style={{ ...LINE_STYLE, lineOpacity: opacity, lineDasharray: DASH_ARRAY }}
      />
      <CircleLayer id={`${id}-head`} filter={['==', ['get', 'part'], 'head']} style={HEAD_STYLE} />
    </ShapeSource>
  );
}

function buildArcFeatures({ arcs, flownPoints }: ArcLayerProps): FeatureCollection {
  const features: Feature[] = arcs.map((arc) => ({
    type: 'Feature',
    geometry: {
      type: 'LineString',
      coordinates: (flownPoints ?? arc.points).map(convertToPosition),
    },
    properties: { part: arc.isDashed ? 'dashed' : 'solid' },
  }));
  const head = flownPoints?.at(-1);
  if (head) {
    features.push({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: convertToPosition(head) },
      properties: { part: 'head' },
    });
  }
  return { type: 'FeatureCollection', features };
}
