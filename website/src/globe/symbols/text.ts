import '@fontsource/montserrat/500.css';
import '@fontsource/montserrat/600.css';

import { LRUCache } from 'lru-cache';

export interface TextStyle {
  weight: 500 | 600;
  sizePx: number;
  color: string;
  letterSpacingPx?: number;
}

export interface TextLine extends TextStyle {
  text: string;
}

/** Outlines text and glyphs, so that they keep their contrast over any part of the map. */
export const HALO_COLOR = 'rgba(19, 22, 25, 0.78)';
export const HALO_WIDTH_PX = 1.5;

/** Matches text that may need a font subset other than Latin. */
export const EXTENDED_TEXT_PATTERN = /[^ -ÿ]/;

let measuringContext: CanvasRenderingContext2D | undefined;
const textWidths = new LRUCache<string, number>({ max: 2000 });

export function createCanvasContext(): CanvasRenderingContext2D {
  // willReadFrequently keeps the pixels in main memory, where an upload need not wait for the GPU.
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no 2D canvas context');
  return context;
}

function formatFont({ weight, sizePx }: Pick<TextStyle, 'weight' | 'sizePx'>): string {
  return `${weight} ${sizePx}px Montserrat, sans-serif`;
}

/** Resolves when the Latin subsets have loaded or failed. The browser loads others on first use. */
export async function loadFonts(): Promise<void> {
  const fonts = ([500, 600] as const).map((weight) => formatFont({ weight, sizePx: 12 }));
  await Promise.allSettled(fonts.map((font) => document.fonts.load(font)));
}

export function clearTextWidths(): void {
  textWidths.clear();
}

/** Spaced text is drawn letter by letter, because canvas letterSpacing needs iOS 18.4. */
function splitIntoRuns({ text, letterSpacingPx }: TextLine): string[] {
  return letterSpacingPx ? [...text] : [text];
}

function measureRun(run: string, font: string): number {
  let width = textWidths.get(font + run);
  if (width === undefined) {
    measuringContext ??= createCanvasContext();
    measuringContext.font = font;
    width = measuringContext.measureText(run).width;
    textWidths.set(font + run, width);
  }
  return width;
}

export function measureText(line: TextLine): number {
  const font = formatFont(line);
  const spacing = line.letterSpacingPx ?? 0;
  return splitIntoRuns(line).reduce((sum, run) => sum + measureRun(run, font) + spacing, -spacing);
}

/** Draws line from left, with its capitals centred on centerY. */
export function drawText(
  context: CanvasRenderingContext2D,
  line: TextLine,
  left: number,
  centerY: number,
  method: 'fillText' | 'strokeText' = 'fillText',
): void {
  const font = formatFont(line);
  context.font = font;
  context.fillStyle = line.color;
  let x = left;
  for (const run of splitIntoRuns(line)) {
    context[method](run, x, centerY + 0.35 * line.sizePx);
    x += measureRun(run, font) + (line.letterSpacingPx ?? 0);
  }
}
