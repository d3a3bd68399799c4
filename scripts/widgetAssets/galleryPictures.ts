/** Android's widget picker shows fixed pictures. They hold the dated events of one archive day. */
import { readFile } from 'node:fs/promises';

import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { parse } from 'yaml';

import { colors } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';
import type { ReportedEvent } from '@/models/api';
import type { BoundingBox } from '@/models/eventGeometry';
import { formatDate } from '@/models/timeFormat';
import { getWidgetOutline } from '@/models/widgets/widgetOutline';
import { buildBadgeSvg, buildMapSvg } from '@/models/widgets/widgetSvg';

const ARCHIVE_DATE = '2024-01-15';
const RED_SEA_BBOX: BoundingBox = [36, 10, 53, 22];

/** Every other length is in density-independent pixels. */
const PIXEL_RATIO = 3;
const DOTS_PER_INCH = 72 * PIXEL_RATIO;
const WIDTH = 338;
const MAP_HEIGHT = 158;
const ROW_HEIGHT = 44;
const PADDING = 14;
const MAX_TITLE_LENGTH = 38;

const TEXT_VARIANTS = {
  count: { weight: '700Bold', size: 30, color: colors.text },
  heading: { weight: '600SemiBold', size: 15, color: colors.text },
  title: { weight: '600SemiBold', size: 13, color: colors.text },
  caption: { weight: '500Medium', size: 11, color: colors.text },
  detail: { weight: '500Medium', size: 11, color: colors.textSecondary },
};

async function createLayer(image: Sharp, left: number, top: number): Promise<OverlayOptions> {
  return { input: await image.png().toBuffer(), left: left * PIXEL_RATIO, top: top * PIXEL_RATIO };
}

function renderSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg), { density: DOTS_PER_INCH });
}

function renderText(text: string, variant: keyof typeof TEXT_VARIANTS): Sharp {
  const { weight, size, color } = TEXT_VARIANTS[variant];
  return sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `Montserrat ${weight.replace(/^\d+/, '')} ${size}`,
      fontfile: require.resolve(`@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`),
      dpi: DOTS_PER_INCH,
      rgba: true,
    },
  });
}

/** Draws layers on a rounded card of height. */
async function renderCard(height: number, layers: Promise<OverlayOptions>[]): Promise<Buffer> {
  const cardSvg = `<svg width="${WIDTH}" height="${height}"><rect width="100%" height="100%" rx="22" fill="${colors.screen}"/></svg>`;
  const mask = await createLayer(renderSvg(cardSvg), 0, 0);
  return renderSvg(cardSvg)
    .composite([...(await Promise.all(layers)), { ...mask, blend: 'dest-in' }])
    .png({ compressionLevel: 9 })
    .toBuffer();
}

function renderMap(events: ReportedEvent[]): Promise<Buffer> {
  const size = { width: WIDTH, height: MAP_HEIGHT };
  return renderCard(MAP_HEIGHT, [
    createLayer(renderSvg(buildMapSvg(getWidgetOutline(RED_SEA_BBOX), events, size)), 0, 0),
    createLayer(renderText(FRONT_NAMES.red_sea, 'heading'), PADDING, 16),
    createLayer(renderText(String(events.length), 'count'), PADDING, 104),
    createLayer(renderText(formatDate(ARCHIVE_DATE), 'caption'), PADDING, 134),
  ]);
}

function truncateTitle(title: string): string {
  return title.length > MAX_TITLE_LENGTH ? `${title.slice(0, MAX_TITLE_LENGTH).trim()}…` : title;
}

function renderRows(events: ReportedEvent[]): Promise<Buffer> {
  const layers = events.flatMap(({ kind, severity, title, theater }, index) => {
    const top = PADDING + index * ROW_HEIGHT;
    const badge = renderSvg(buildBadgeSvg(kind, severity)).resize(30 * PIXEL_RATIO);
    const detail = `${FRONT_NAMES[theater]} · ${formatDate(ARCHIVE_DATE)}`;
    return [
      createLayer(badge, PADDING, top + 7),
      createLayer(renderText(truncateTitle(title), 'title'), PADDING + 40, top + 9),
      createLayer(renderText(detail, 'detail'), PADDING + 40, top + 26),
    ];
  });
  return renderCard(events.length * ROW_HEIGHT + 2 * PADDING, layers);
}

/** Returns the PNG files by path. */
export async function renderGalleryPictures(): Promise<Record<string, Buffer>> {
  const text = await readFile(`server/editorial/${ARCHIVE_DATE}.yaml`, 'utf8');
  const { events }: { events: ReportedEvent[] } = parse(text);
  const redSeaEvents = events.filter(({ theater }) => theater === 'red_sea');
  return {
    'assets/widgets/map.png': await renderMap(redSeaEvents),
    'assets/widgets/feed.png': await renderRows(events.slice(-3).reverse()),
    'assets/widgets/ticker.png': await renderRows(redSeaEvents.slice(0, 1)),
  };
}
