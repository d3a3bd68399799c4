import { type BufferGeometry, type Color, Vector2, Vector4 } from 'three';

import { markerColors } from '@/constants/theme';

import { GeometryBuilder } from '../rendering/GeometryBuilder';
import { parseColor } from '../rendering/uniforms';
import type { EventModel } from './eventModel';
import type { PathPoint } from './trajectory';

interface ColoredPoint extends PathPoint {
  color: Color;
}

interface Stroke {
  points: ColoredPoint[];
  widthPx: number;
  opacity: number;
  isDashed: boolean;
}

const STEM_DURATION_MS = 300;

/** Returns every flight path, ground track and stem of models, for shaders/path.vert. */
export function buildPathGeometry(models: EventModel[]): BufferGeometry {
  const builder = new GeometryBuilder();
  for (const model of models) {
    for (const stroke of listStrokes(model)) addStroke(builder, stroke, model.index);
  }
  return builder.buildGeometry();
}

/** Returns the surface under the flight of model, for shaders/altitudeFill.vert. */
export function buildAltitudeFillGeometry(model: EventModel | null): BufferGeometry {
  const builder = new GeometryBuilder();
  builder.addStrip(
    (model ? colorPath(model) : []).flatMap(({ position, color, timeMs }) => [
      { position, color, timeMs, heightFraction: 1 },
      { position: position.clone().normalize(), color, timeMs, heightFraction: 0 },
    ]),
  );
  return builder.buildGeometry();
}

/** A path changes from the launch's colour to the colour of the stage that ends it. */
function colorPath({ path, mainMarker }: EventModel): ColoredPoint[] {
  const startColor = parseColor(markerColors.launch);
  const endColor = parseColor(markerColors[mainMarker.type]);
  return path.map((point, index) => ({
    ...point,
    color: startColor.clone().lerp(endColor, (index / (path.length - 1)) ** 1.5),
  }));
}

function listStrokes(model: EventModel): Stroke[] {
  const isDashed = model.isPathDashed;
  const flight = colorPath(model);
  const track = flight.map((point) => ({ ...point, position: point.position.clone().normalize() }));
  return [
    { points: track, widthPx: 0.9, opacity: 0.26, isDashed },
    { points: getStemPoints(model), widthPx: 0.9, opacity: 0.7, isDashed: false },
    { points: flight, widthPx: 1.7, opacity: 1, isDashed },
  ];
}

function getStemPoints({ markers }: EventModel): ColoredPoint[] {
  const burst = markers.find((marker) => marker.type === 'interception');
  if (!burst) return [];
  const { position, timeMs } = burst;
  const color = parseColor(markerColors.interception);
  return [
    { position, color, timeMs },
    { position: position.clone().normalize(), color, timeMs: timeMs + STEM_DURATION_MS },
  ];
}

function addStroke(builder: GeometryBuilder, stroke: Stroke, eventIndex: number): void {
  const { points, widthPx, opacity, isDashed } = stroke;
  let dashDistance = 0;
  builder.addStrip(
    points.flatMap(({ position, color, timeMs }, index) => {
      const previous = points[index - 1]?.position ?? position;
      const next = points[index + 1]?.position ?? position;
      const tangent = next.clone().sub(previous).normalize();
      const timing = new Vector2(eventIndex, timeMs);
      if (isDashed) dashDistance += position.distanceTo(previous);
      return [-1, 1].map((side) => ({
        position,
        tangent,
        color,
        timing,
        stroke: new Vector4(side, widthPx, opacity, dashDistance),
      }));
    }),
  );
}
