import { colors, radii } from '@/constants/theme';

import type { SymbolImage } from './SymbolAtlas';
import { drawText, measureText, type TextLine, type TextStyle } from './text';

const LINE_HEIGHT_PX = 14;
const MAX_LINE_COUNT = 3;
/** At most 24 characters and the separator after them. */
const WORD_PATTERN = /[^\s-]{1,24}[\s-]{0,3}/gu;

const CHIP_HEIGHT_PX = 26;
const CHIP_PADDING_PX = 9;
const BADGE_MARGIN_PX = 4;
const BADGE_HEIGHT_PX = CHIP_HEIGHT_PX - 2 * BADGE_MARGIN_PX;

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

/** Returns a chip with a front's name and a square badge with its event count. */
export function createFrontImage(name: string, eventCount: number): SymbolImage {
  const [nameColor, badgeColor, countColor] =
    eventCount > 0
      ? [colors.text, colors.accent, colors.textOnFill]
      : [colors.textSecondary, colors.control, colors.textSecondary];
  const nameLine: TextLine = { text: name, weight: 600, sizePx: 11, color: nameColor };
  const countLine: TextLine = { ...nameLine, text: String(eventCount), color: countColor };
  const countWidth = measureText(countLine);
  const badgeWidth = Math.max(BADGE_HEIGHT_PX, countWidth + 8);
  const width = CHIP_PADDING_PX + measureText(nameLine) + 6 + badgeWidth + BADGE_MARGIN_PX;
  const badgeLeft = width / 2 - BADGE_MARGIN_PX - badgeWidth;
  return {
    key: `front:${name}:${eventCount}`,
    width,
    height: CHIP_HEIGHT_PX,
    draw(context) {
      context.roundRect(-width / 2, -CHIP_HEIGHT_PX / 2, width, CHIP_HEIGHT_PX, radii.card - 1);
      context.fillStyle = colors.card;
      context.fill();
      context.lineWidth = 1;
      context.strokeStyle = colors.glassOutline;
      context.stroke();

      context.beginPath();
      context.roundRect(badgeLeft, -BADGE_HEIGHT_PX / 2, badgeWidth, BADGE_HEIGHT_PX, radii.badge);
      context.fillStyle = badgeColor;
      context.fill();

      drawText(context, nameLine, CHIP_PADDING_PX - width / 2, 0);
      drawText(context, countLine, badgeLeft + (badgeWidth - countWidth) / 2, 0);
    },
  };
}
