/** Derives every icon of the app and the website from assets/mark.svg. */
import { copyFile } from 'node:fs/promises';

import type { Sharp } from 'sharp';

import { colors } from '@/constants/theme';

import { type IconStyle, MARK_PATH, renderIcon } from './mark';
import { renderSocialPreview } from './socialPreview';

/** Android's launcher masks can hide everything outside the central 61% of an adaptive icon. */
const ADAPTIVE_ICON_STYLE: IconStyle = { size: 1024, markRatio: 0.46 };
const HOME_SCREEN_STYLE = { markRatio: 0.68, backgroundColor: colors.screen };

const ICON_STYLES_BY_PATH: Record<string, IconStyle> = {
  'assets/icon.png': { ...HOME_SCREEN_STYLE, size: 1024 },
  'assets/adaptive-icon.png': ADAPTIVE_ICON_STYLE,
  'assets/monochrome-icon.png': { ...ADAPTIVE_ICON_STYLE, isMonochrome: true },
  // Android's splash screen crops its picture to a circle of two thirds of the width.
  'assets/splash-icon.png': { size: 1024, markRatio: 0.62 },
  'assets/notification-icon.png': { size: 96, markRatio: 0.92, isMonochrome: true },
  'website/public/apple-touch-icon.png': { ...HOME_SCREEN_STYLE, size: 180 },
  'website/public/favicon.png': {
    size: 96,
    markRatio: 0.84,
    backgroundColor: colors.screen,
    cornerRatio: 0.22,
  },
};

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}

async function generateIcons(): Promise<void> {
  for (const [outputPath, style] of Object.entries(ICON_STYLES_BY_PATH)) {
    await writePng(await renderIcon(style), outputPath);
  }
  await writePng(await renderSocialPreview(), 'website/public/social-preview.png');
  await copyFile(MARK_PATH, 'website/public/mark.svg');
}

void generateIcons();
