import type { ReactNode } from 'react';

import { colors, getTintedFill, mapColors, markerColors, radii, sizes } from '@/constants/theme';

const TOKENS_BY_PREFIX: Record<string, Record<string, string | number>> = {
  color: colors,
  marker: markerColors,
  map: mapColors,
  tint: { accent: getTintedFill(colors.accent), launch: getTintedFill(markerColors.launch) },
  radius: radii,
  size: sizes,
};

/** Declares the app's theme as custom properties: colors.cardOutline is --color-card-outline. */
function buildThemeRule(): string {
  const declarations = Object.entries(TOKENS_BY_PREFIX).flatMap(([prefix, tokens]) =>
    Object.entries(tokens).map(([name, value]) => {
      const property = `--${prefix}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
      return `${property}:${typeof value === 'number' ? `${value}px` : value}`;
    }),
  );
  return `:root{${declarations.join(';')}}`;
}

/** The icons and the theme, in the head of every page. */
export function SharedHead(): ReactNode {
  return (
    <>
      <meta name="color-scheme" content="dark" />
      <meta name="theme-color" content={colors.bar} />
      <link rel="icon" href="/favicon.png" />
      <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
      <style>{buildThemeRule()}</style>
    </>
  );
}
