import { colors, radii } from '@/constants/theme';

import type { SymbolImage } from './SymbolAtlas';
import { drawText, measureText, type TextLine } from './text';

const TEXT_STYLE = { weight: 600, sizePx: 11 } as const;
const CHIP_HEIGHT_PX = 26;
const CHIP_PADDING_PX = 9;
const BADGE_MARGIN_PX = 4;
const BADGE_PADDING_PX = 4;

/** Returns a chip with a front's name and, unless eventCount is null, a square badge with it. */
export function createFrontImage(name: string, eventCount: number | null): SymbolImage {
  const color = eventCount ? colors.text : colors.textSecondary;
  const line: TextLine = { ...TEXT_STYLE, text: name, color };
  const badge = eventCount === null ? null : createBadgeImage(eventCount);
  const width = 2 * CHIP_PADDING_PX + measureText(line) + (badge?.width ?? 0);
  return {
    key: `front:${name}:${eventCount}`,
    width,
    height: CHIP_HEIGHT_PX,
    draw(context) {
      context.roundRect(-width / 2, -CHIP_HEIGHT_PX / 2, width, CHIP_HEIGHT_PX, radii.card);
      context.fillStyle = colors.card;
      context.fill();
      context.lineWidth = 1;
      context.strokeStyle = colors.glassOutline;
      context.stroke();
      drawText(context, line, CHIP_PADDING_PX - width / 2, 0);
      if (!badge) return;
      context.translate((width - badge.width) / 2 - BADGE_MARGIN_PX, 0);
      badge.draw(context);
    },
  };
}

function createBadgeImage(count: number): SymbolImage {
  const color = count > 0 ? colors.textOnFill : colors.textSecondary;
  const line: TextLine = { ...TEXT_STYLE, text: String(count), color };
  const height = CHIP_HEIGHT_PX - 2 * BADGE_MARGIN_PX;
  const width = Math.max(height, measureText(line) + 2 * BADGE_PADDING_PX);
  return {
    key: `badge:${count}`,
    width,
    height,
    draw(context) {
      context.beginPath();
      context.roundRect(-width / 2, -height / 2, width, height, radii.badge);
      context.fillStyle = count > 0 ? colors.accent : colors.control;
      context.fill();
      drawText(context, line, -measureText(line) / 2, 0);
    },
  };
}
