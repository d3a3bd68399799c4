import { MathUtils } from 'three';

import {
  GLYPH_GRID_SIZE,
  HARDWARE_GLYPHS,
  HOLLOW_STAGE_GLYPHS,
  KIND_GLYPHS,
  STAGE_GLYPHS,
} from '@/constants/glyphs';
import { colors, markerColors } from '@/constants/theme';
import type { EventKind } from '@/models/api';

import type { Marker } from '../events/eventModel';
import type { SymbolImage } from './SymbolAtlas';
import { drawText, HALO_COLOR, measureText, type TextLine } from './text';

interface Glyph {
  pathData: string;
  color: string;
  sizePx: number;
  isHollow?: boolean;
  outlineWidthPx?: number;
  rotationDegrees?: number;
}

const DISC_PATH_DATA = 'M12 1a11 11 0 1 1 0 22 11 11 0 0 1 0-22z';
const MAX_OUTLINE_WIDTH_PX = 1.6;
/** Hardware glyphs have details that a wider outline would fill. */
const HARDWARE_OUTLINE_WIDTH_PX = 1;

/** Each projectile points up. A kind whose glyph is not what flies has a plain disc. */
const PROJECTILE_GLYPHS: Partial<Record<EventKind, Omit<Glyph, 'color'>>> = {
  missile: { pathData: KIND_GLYPHS.missile, sizePx: 19, rotationDegrees: -45 },
  drone: { pathData: KIND_GLYPHS.drone, sizePx: 20 },
  airstrike: { pathData: KIND_GLYPHS.airstrike, sizePx: 24 },
};

function drawGlyph(context: CanvasRenderingContext2D, glyph: Glyph): void {
  const { pathData, color, sizePx, isHollow, rotationDegrees = 0 } = glyph;
  const path = new Path2D();
  const transform = new DOMMatrix()
    .rotate(rotationDegrees)
    .translate(-sizePx / 2, -sizePx / 2)
    .scale(sizePx / GLYPH_GRID_SIZE);
  path.addPath(new Path2D(pathData), transform);
  context.stroke(path);
  context.fillStyle = isHollow ? HALO_COLOR : color;
  context.fill(path, 'evenodd');
  if (!isHollow) return;
  context.lineWidth = glyph.outlineWidthPx ?? Math.min(MAX_OUTLINE_WIDTH_PX, sizePx / 12);
  context.strokeStyle = color;
  context.stroke(path);
}

function createGlyphImage(name: string, glyph: Glyph): SymbolImage {
  const angle = MathUtils.degToRad(glyph.rotationDegrees ?? 0);
  const size = glyph.sizePx * (Math.abs(Math.cos(angle)) + Math.abs(Math.sin(angle)));
  return {
    key: `${name}:${glyph.color}:${glyph.sizePx}:${glyph.isHollow}`,
    width: size,
    height: size,
    draw: (context) => drawGlyph(context, glyph),
  };
}

export function createMarkerImage(marker: Marker, sizePx: number): SymbolImage {
  const style = { color: markerColors[marker.type], sizePx, isHollow: marker.isEstimated };
  if (marker.type === 'hardware') {
    const pathData = HARDWARE_GLYPHS[marker.hardwareType];
    const outlineWidthPx = HARDWARE_OUTLINE_WIDTH_PX;
    return createGlyphImage(marker.hardwareType, { ...style, pathData, outlineWidthPx });
  }
  const pathData = (marker.isEstimated ? HOLLOW_STAGE_GLYPHS : STAGE_GLYPHS)[marker.type];
  return createGlyphImage(marker.type, { ...style, pathData });
}

export function createDotImage(color: string, sizePx: number): SymbolImage {
  return createGlyphImage('dot', { pathData: DISC_PATH_DATA, color, sizePx });
}

export function createClusterImage(count: number, color: string, isHollow: boolean): SymbolImage {
  const text = String(count);
  const textColor = isHollow ? colors.text : colors.textOnFill;
  const line: TextLine = { text, weight: 600, sizePx: 12, color: textColor };
  const sizePx = 21 + 3 * text.length;
  const disc = createGlyphImage(text, { pathData: DISC_PATH_DATA, color, sizePx, isHollow });
  return {
    ...disc,
    draw(context) {
      disc.draw(context);
      drawText(context, line, -measureText(line) / 2, 0);
    },
  };
}

export function createProjectileImage(kind: EventKind): SymbolImage {
  const glyph = PROJECTILE_GLYPHS[kind] ?? { pathData: DISC_PATH_DATA, sizePx: 8 };
  return createGlyphImage(kind, { ...glyph, color: colors.text });
}
