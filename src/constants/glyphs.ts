/** SVG path data on a 24 × 24 grid, filled with the even-odd rule or stroked when hollow. */

export const GLYPH_GRID_SIZE = 24;

const JET =
  'M12 1.5l1.5 3.8.4 3.7 7.6 6v2.2l-7.5-1.7-.2 2.5 3 2.4v1.6L12 21l-4.8 1v-1.6l3-2.4-.2-2.5-7.5 1.7V15l7.6-6 .4-3.7z';
const SHIP = 'M1 14h4v-2.5h3.5V8.5h2V4.5H12v4h2.5v3H17V14l6-.8-3.5 6.3H3z';

export const KIND_GLYPHS = {
  missile:
    'M22 2c-.2 2.3-1 4-2.4 5.4L10.7 16.3l.2 3.6L8.8 22l-1.5-4.1-1.2-1.2L2 15.2l2.1-2.1 3.6.2 8.9-8.9C18 3 19.7 2.2 22 2zM4.6 18.3l1.1 1.1-2.8 2.8-1.1-1.1z',
  drone:
    'M12 2c1 0 1.6 1.2 1.6 2.6v2L20.6 15v-1.5h1.6V20h-1.6v-1.5h-7.2l-.5 1.7h2.6v1.4h-7v-1.4h2.6l-.5-1.7H3.4V20H1.8v-6.5h1.6V15l7-8.4v-2C10.4 3.2 11 2 12 2z',
  artillery:
    'M21 3.5l1.7 2.3-8.4 6.8a6 6 0 0 0-7.6-1.2l2.1-2.1 2.6.6zM10 12.2a4.4 4.4 0 1 1 0 8.8 4.4 4.4 0 0 1 0-8.8zm0 2.9a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3zM4.3 16.3c0 1.2.2 2.2.7 3L2.5 21H1v-2z',
  airstrike: JET,
  naval: SHIP,
  ground:
    'M6.5 6.5h6.5l1.3 1.5H23v1.7h-8v1.3H5zM3 12.2h15.5l2 1.6H1.5zM4 14.8h14a2.6 2.6 0 0 1 0 5.2H4a2.6 2.6 0 0 1 0-5.2zm.5 1.5a1.1 1.1 0 1 0 0 2.2 1.1 1.1 0 0 0 0-2.2zm4.3 0a1.1 1.1 0 1 0 0 2.2 1.1 1.1 0 0 0 0-2.2zm4.4 0a1.1 1.1 0 1 0 0 2.2 1.1 1.1 0 0 0 0-2.2zm4.3 0a1.1 1.1 0 1 0 0 2.2 1.1 1.1 0 0 0 0-2.2z',
  other:
    'M12 1.5L22.5 12 12 22.5 1.5 12zm0 3.8L5.3 12l6.7 6.7 6.7-6.7zm0 4.2a2.5 2.5 0 1 1 0 5 2.5 2.5 0 0 1 0-5z',
} as const;

export const HARDWARE_GLYPHS = {
  launcher:
    'M2 14h5.5l-.9-1.6-2.3 1.2-1.8-3.2L15 3.5l1.8 3.2-7.6 4.3 1.7 3H16v-3.5h3.8L22 14v4h-2a2.3 2.3 0 0 1-4.6 0H8.6A2.3 2.3 0 0 1 4 18H2z',
  ship: SHIP,
  aircraft: JET,
  airDefence: 'M12 2.5l8 3v6c0 4.8-3.2 8.3-8 10-4.8-1.7-8-5.2-8-10v-6z',
} as const;

export const STAGE_GLYPHS = {
  launch: 'M12 3.5l9 16H3z',
  interception:
    'M12 1l2 6.2 5.8-3-3 5.8L23 12l-6.2 2 3 5.8-5.8-3L12 23l-2-6.2-5.8 3 3-5.8L1 12l6.2-2-3-5.8 5.8 3z',
  impact:
    'M12 2.5a9.5 9.5 0 1 1 0 19 9.5 9.5 0 0 1 0-19zM12 5a7 7 0 1 0 0 14 7 7 0 0 0 0-14zm0 2.5a4.5 4.5 0 1 1 0 9 4.5 4.5 0 0 1 0-9z',
} as const;

/** The outlines that are stroked for an estimated position. The crater loses its centre. */
export const HOLLOW_STAGE_GLYPHS = {
  ...STAGE_GLYPHS,
  impact: 'M12 3.5a8.5 8.5 0 1 1 0 17 8.5 8.5 0 0 1 0-17z',
} as const;
