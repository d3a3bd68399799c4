import { fontFamilies, mapColors } from '@/constants/theme';

const { medium, semibold } = fontFamilies;

/** The text style of each kind of basemap label, and of the caption beside a marker. */
export const LABEL_STYLES = {
  country: { fontFamily: semibold, fontSize: 9, letterSpacing: 1.6, color: mapColors.countryLabel },
  sea: { fontFamily: medium, fontSize: 10, letterSpacing: 0.8, color: mapColors.seaLabel },
  city: { fontFamily: medium, fontSize: 11, letterSpacing: 0, color: mapColors.cityLabel },
  town: { fontFamily: medium, fontSize: 10, letterSpacing: 0, color: mapColors.countryLabel },
  caption: { fontFamily: semibold, fontSize: 12, letterSpacing: 0, color: mapColors.cityLabel },
} as const;

export type LabelKind = keyof typeof LABEL_STYLES;

export const LABEL_HEIGHT = 16;

/** Montserrat's advance widths in em, rounded up, by class of character. */
const CHARACTER_WIDTHS = [
  { pattern: /[ijlI .,'’]/, width: 0.31 },
  { pattern: /[frt()/-]/, width: 0.43 },
  { pattern: /[mwMW]/, width: 1.08 },
  { pattern: /[A-Z]/, width: 0.78 },
];
const DEFAULT_CHARACTER_WIDTH = 0.66;

/** React Native measures text only after rendering it, which is too late to avoid a collision. */
export function estimateTextWidth(text: string, kind: LabelKind): number {
  const { fontSize, letterSpacing } = LABEL_STYLES[kind];
  let width = 0;
  for (const character of text) {
    const characterClass = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    width += (characterClass?.width ?? DEFAULT_CHARACTER_WIDTH) * fontSize + letterSpacing;
  }
  return Math.ceil(width);
}
