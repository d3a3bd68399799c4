/** SVG documents for the widgets. They hold no text, so nothing needs escaping. */
import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';

import { GLYPH_GRID_SIZE, KIND_GLYPHS } from '@/constants/glyphs';
import { colors, getSeverityColor, mapColors } from '@/constants/theme';

import type { EventKind, ReportedEvent } from '../api';
import { type EventDot, projectEventDots } from '../map/frontMap';
import { alignCamera, type Size } from '../map/viewport';
import { getOutlineScale, HEADING_HEIGHT, type WidgetOutline } from './widgetOutline';

const BADGE_PADDING = 7;

function buildDocument({ width, height }: Size, elements: string[]): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join('')}</svg>`;
}

export function buildMapSvg(outline: WidgetOutline, events: ReportedEvent[], size: Size): string {
  const { viewport, paths } = outline;
  const scale = getOutlineScale(outline, size);
  const center = { x: size.width / 2, y: (size.height + HEADING_HEIGHT) / 2 };
  const left = center.x - (viewport.width * scale) / 2;
  const top = center.y - (viewport.height * scale) / 2;
  const camera = alignCamera(viewport, center, viewport.zoom + Math.log2(scale), size);
  const borderStyle = `fill="none" stroke="${mapColors.border}" stroke-opacity="0.5" stroke-width="${0.7 / scale}" stroke-linejoin="round"`;
  return buildDocument(size, [
    `<rect width="${size.width}" height="${size.height}" fill="${mapColors.ocean}"/>`,
    `<g transform="translate(${left.toFixed(2)} ${top.toFixed(2)}) scale(${scale})">`,
    buildPath(paths.land, `fill="${mapColors.land}"`),
    buildPath(paths.lakes, `fill="${mapColors.ocean}"`),
    buildPath(paths.borders, borderStyle),
    buildPath(paths.disputedBorders, `${borderStyle} stroke-dasharray="2 2"`),
    '</g>',
    ...projectEventDots(events, { ...camera, ...size }).map(buildDot),
  ]);
}

function buildPath(pathData: string, attributes: string): string {
  return pathData ? `<path d="${pathData}" ${attributes}/>` : '';
}

function buildDot({ x, y, severity, isEstimated }: EventDot): string {
  const color = getSeverityColor(severity);
  const center = `cx="${x.toFixed(1)}" cy="${y.toFixed(1)}"`;
  const halo = `<circle ${center} r="7" fill="${color}" fill-opacity="0.2"/>`;
  const fill = isEstimated ? 'none' : color;
  return `${halo}<circle ${center} r="3" fill="${fill}" stroke="${color}" stroke-width="1.4"/>`;
}

export function buildGlyphSvg(kind: EventKind): string {
  const size = { width: GLYPH_GRID_SIZE, height: GLYPH_GRID_SIZE };
  return buildDocument(size, [buildPath(KIND_GLYPHS[kind], 'fill-rule="evenodd"')]);
}

export function buildBadgeSvg(kind: EventKind, severity: number): string {
  const side = GLYPH_GRID_SIZE + 2 * BADGE_PADDING;
  const transform = `transform="translate(${BADGE_PADDING} ${BADGE_PADDING})"`;
  return buildDocument({ width: side, height: side }, [
    `<rect width="${side}" height="${side}" rx="8" fill="${getSeverityColor(severity)}"/>`,
    buildPath(KIND_GLYPHS[kind], `fill="${colors.textOnFill}" fill-rule="evenodd" ${transform}`),
  ]);
}

export function buildIconSvg({ icon }: IconDefinition, color: string): string {
  const [width, height, , , pathData] = icon;
  return buildDocument({ width, height }, [buildPath(String(pathData), `fill="${color}"`)]);
}
