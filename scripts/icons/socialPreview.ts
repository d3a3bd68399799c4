import { geoGraticule, geoOrthographic, geoPath } from 'd3-geo';
import sharp, { type Sharp } from 'sharp';

import { colors, mapColors } from '@/constants/theme';

import { renderMark } from './mark';

const WIDTH = 1200;
const HEIGHT = 630;
const GLOBE = { x: 840, y: 1330, radius: 950 };

const FONT_FILES = {
  Bold: require.resolve('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf'),
  Medium: require.resolve('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
};

/** Returns the background: the limb of a globe with its graticule and atmosphere. */
function buildBackgroundSvg(): Buffer {
  const { x, y, radius } = GLOBE;
  const projection = geoOrthographic().translate([x, y]).scale(radius).rotate([0, 28, -23]);
  const graticule = geoPath(projection)(geoGraticule().step([6, 6])());
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <radialGradient id="atmosphere">
        <stop offset="0.76" stop-color="${mapColors.atmosphere}" stop-opacity="0" />
        <stop offset="0.89" stop-color="${mapColors.atmosphere}" stop-opacity="0.2" />
        <stop offset="0.909" stop-color="${mapColors.atmosphere}" stop-opacity="0.7" />
        <stop offset="0.925" stop-color="${mapColors.atmosphere}" stop-opacity="0.16" />
        <stop offset="1" stop-color="${mapColors.atmosphere}" stop-opacity="0" />
      </radialGradient>
      <rect width="100%" height="100%" fill="${colors.screen}" />
      <circle cx="${x}" cy="${y}" r="${radius}" fill="${mapColors.ocean}" />
      <path d="${graticule}" fill="none" stroke="${mapColors.river}" stroke-width="1.5" />
      <circle cx="${x}" cy="${y}" r="${radius * 1.1}" fill="url(#atmosphere)" />
    </svg>`,
  );
}

function renderText(
  text: string,
  weight: keyof typeof FONT_FILES,
  fontSize: number,
  color: string,
): Promise<Buffer> {
  return sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `Montserrat ${weight} ${fontSize}`,
      fontfile: FONT_FILES[weight],
      rgba: true,
    },
  })
    .png()
    .toBuffer();
}

/** Returns the picture that messengers and social networks show beside a link to the website. */
export async function renderSocialPreview(): Promise<Sharp> {
  const tagline = 'Published reports of strikes, replayed on a globe';
  return sharp(buildBackgroundSvg())
    .composite([
      { input: await renderMark(132), left: 88, top: 96 },
      { input: await renderText('Groundtrack', 'Bold', 96, colors.text), left: 252, top: 124 },
      { input: await renderText(tagline, 'Medium', 38, colors.textSecondary), left: 92, top: 268 },
    ])
    .removeAlpha();
}
