import { type ReactNode, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { FLIGHT_HEAD_STYLE, FLIGHT_PATH_STYLE } from '@/constants/basemapStyle';
import { markerColors } from '@/constants/theme';
import { OVERSCAN } from '@/models/map/basemapCells';
import type { FlightArc } from '@/models/map/flightArc';
import { getEnclosingBox, intersectBoxes, overlapsBox, type Point } from '@/models/map/mercator';
import { formatLinePath } from '@/models/map/outlinePath';
import {
  coverWorldBox,
  getViewportKey,
  getWorldBox,
  projectToScreen,
  type Viewport,
} from '@/models/map/viewport';

import type { ArcLayerProps } from '../overlay/mapRenderer';
import { useMapViewports } from './useMapCamera';
import { WorldLayer } from './WorldLayer';

/** Android rasterises a whole Svg on each change, so this one covers only the visible arcs. */
export function OutlineArcLayer({ arcs, opacity, flownPoints }: ArcLayerProps): ReactNode {
  const { viewport } = useMapViewports();
  const visibleBox = getWorldBox(viewport, OVERSCAN);
  const visibleArcs = arcs.filter((arc) => overlapsBox(visibleBox, getEnclosingBox(arc.points)));
  if (visibleArcs.length === 0) return null;

  const arcsBox = getEnclosingBox(visibleArcs.flatMap((arc) => arc.points));
  const layerBox = intersectBoxes(visibleBox, arcsBox);
  const layerViewport = coverWorldBox(layerBox, viewport.zoom, FLIGHT_HEAD_STYLE.haloRadius);
  const head = flownPoints?.at(-1);
  return (
    <WorldLayer key={getViewportKey(layerViewport)} viewport={layerViewport}>
      <Svg width={layerViewport.width} height={layerViewport.height}>
        {visibleArcs.map((arc) => (
          <Arc
            key={arc.eventId}
            arc={arc}
            opacity={opacity}
            points={flownPoints ?? arc.points}
            viewport={layerViewport}
          />
        ))}
        {head && <ArcHead {...projectToScreen(head, layerViewport)} />}
      </Svg>
    </WorldLayer>
  );
}

interface ArcProps {
  arc: FlightArc;
  points: Point[];
  opacity: number;
  viewport: Viewport;
}

/** Changes from the launch's colour to the colour of the stage that ends the flight. */
function Arc({ arc, points, opacity, viewport }: ArcProps): ReactNode {
  const gradientId = useId();
  const screenPoints = arc.points.map((point) => projectToScreen(point, viewport));
  const [start, end] = [screenPoints[0], screenPoints.at(-1)];
  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={start?.x}
          y1={start?.y}
          x2={end?.x}
          y2={end?.y}
        >
          <Stop offset={0.2} stopColor={markerColors.launch} />
          <Stop offset={1} stopColor={markerColors[arc.stageTypes.at(-1) ?? 'impact']} />
        </LinearGradient>
      </Defs>
      <Path
        testID="flight-path"
        d={formatLinePath(points, viewport)}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeOpacity={opacity}
        strokeWidth={FLIGHT_PATH_STYLE.width}
        strokeDasharray={arc.isDashed ? FLIGHT_PATH_STYLE.dashPattern : undefined}
        strokeLinejoin="round"
      />
    </G>
  );
}

function ArcHead({ x, y }: Point): ReactNode {
  const { color, radius, haloRadius, haloOpacity } = FLIGHT_HEAD_STYLE;
  return (
    <G>
      <Circle cx={x} cy={y} r={haloRadius} fill={color} opacity={haloOpacity} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </G>
  );
}
