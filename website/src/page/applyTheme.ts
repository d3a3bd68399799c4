import { colors, getTintedFill, mapColors, markerColors, radii, sizes } from '@/constants/theme';

const tintedFills = {
  accent: getTintedFill(colors.accent),
  launch: getTintedFill(markerColors.launch),
};

function setCustomProperties(prefix: string, tokens: Record<string, string | number>): void {
  for (const [name, value] of Object.entries(tokens)) {
    document.documentElement.style.setProperty(
      `--${prefix}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      typeof value === 'number' ? `${value}px` : value,
    );
  }
}

/** Hands the app's theme to the style sheets: colors.cardOutline becomes --color-card-outline. */
export function applyTheme(): void {
  setCustomProperties('color', colors);
  setCustomProperties('marker', markerColors);
  setCustomProperties('map', mapColors);
  setCustomProperties('tint', tintedFills);
  setCustomProperties('radius', radii);
  setCustomProperties('size', sizes);
}
