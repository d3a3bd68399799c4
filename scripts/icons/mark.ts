import sharp, { type Sharp } from 'sharp';

export const MARK_PATH = 'assets/mark.svg';

export interface IconStyle {
  /** The width and height of the image, in pixels. */
  size: number;
  /** The mark's width divided by size. */
  markRatio: number;
  /** Without it, the background is transparent. */
  backgroundColor?: string;
  /** The corner radius of the background divided by size. */
  cornerRatio?: number;
  /** Draws the mark in white, for the icons that Android tints. */
  isMonochrome?: boolean;
}

export function renderMark(size: number): Promise<Buffer> {
  return sharp(MARK_PATH).resize(size, size).png().toBuffer();
}

function buildSquareSvg(size: number, fill: string, cornerRadius = 0): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${fill}" />
    </svg>`,
  );
}

/** Returns a square image with the mark at its centre. */
export async function renderIcon(style: IconStyle): Promise<Sharp> {
  const { size, markRatio, backgroundColor, cornerRatio = 0, isMonochrome = false } = style;
  const background = buildSquareSvg(size, backgroundColor ?? 'none', size * cornerRatio);
  const mark = { input: await renderMark(Math.round(size * markRatio)) };
  const whiteFill = { input: buildSquareSvg(size, 'white'), blend: 'in' as const };
  const icon = sharp(background).composite(isMonochrome ? [mark, whiteFill] : [mark]);
  // The App Store rejects an icon that has an alpha channel, even a fully opaque one.
  const isOpaque = backgroundColor !== undefined && cornerRatio === 0;
  return isOpaque ? icon.removeAlpha() : icon;
}
