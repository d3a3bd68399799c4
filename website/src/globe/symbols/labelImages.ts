import type { SymbolImage } from './SymbolAtlas';
import { drawText, measureText, type TextLine, type TextStyle } from './text';

const LINE_HEIGHT_PX = 14;
const MAX_LINE_COUNT = 3;
/** At most 24 characters and the separator after them. */
const WORD_PATTERN = /[^\s-]{1,24}[\s-]{0,3}/gu;

/** Breaks text after spaces and hyphens into lines of about maxLength, and truncates it with "…". */
export function wrapText(text: string, style: TextStyle, maxLength: number): TextLine[] {
  if (text.length <= maxLength) return [{ ...style, text }];
  const lines: string[] = [];
  for (const word of text.match(WORD_PATTERN) ?? []) {
    const extendedLine = `${lines.at(-1)}${word}`;
    if (lines.length === 0 || extendedLine.trimEnd().length > maxLength) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines.slice(0, MAX_LINE_COUNT).map((line, index) => {
    const isTruncated = index === MAX_LINE_COUNT - 1 && lines.length > MAX_LINE_COUNT;
    return { ...style, text: line.trimEnd() + (isTruncated ? '…' : '') };
  });
}

/** alignment is 0 for left-aligned lines, 0.5 for centred ones and 1 for right-aligned ones. */
export function createLabelImage(lines: TextLine[], alignment = 0.5): SymbolImage {
  const width = Math.max(...lines.map(measureText));
  const height = lines.length * LINE_HEIGHT_PX;
  const lineKeys = lines.map(({ text, color, sizePx }) => `${text}:${color}:${sizePx}`);
  return {
    key: lineKeys.join(`:${alignment}:`),
    width,
    height,
    draw(context) {
      lines.forEach((line, index) => {
        const left = (width - measureText(line)) * alignment - width / 2;
        const centerY = (index + 0.5) * LINE_HEIGHT_PX - height / 2;
        drawText(context, line, left, centerY, 'strokeText');
        drawText(context, line, left, centerY);
      });
    },
  };
}
