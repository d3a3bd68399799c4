/** Names shared by the app, the website, notifications and widgets. */

export const FRONT_NAMES = {
  ukraine: 'Ukraine',
  israel_iran: 'Israel–Iran',
  red_sea: 'Red Sea',
  sudan: 'Sudan',
  myanmar: 'Myanmar',
  sahel: 'Sahel',
  east_congo: 'Eastern Congo',
} as const;

export const FRONT_SCOPES = {
  ukraine: 'Includes strikes inside Russia and in the Black Sea.',
  israel_iran:
    'Israel or the US against Iran and its allies: Gaza, the West Bank, Lebanon, the Gulf, and their strikes in Syria and Iraq.',
  red_sea: 'Attacks by or against the Houthis, wherever they land.',
  sudan: 'The civil war in Sudan. South Sudan is not covered.',
  myanmar: 'The civil war in Myanmar.',
  sahel: 'Mali, Burkina Faso and Niger.',
  east_congo: 'The east of the Democratic Republic of the Congo.',
} as const;

export const KIND_NAMES = {
  missile: 'Missile',
  drone: 'Drone',
  artillery: 'Artillery',
  airstrike: 'Airstrike',
  naval: 'Naval',
  ground: 'Ground',
  other: 'Other',
} as const;

export const HARDWARE_NAMES = {
  launcher: 'Launcher',
  ship: 'Ship',
  aircraft: 'Aircraft',
  airDefence: 'Air defence',
} as const;

export const STAGE_NAMES = {
  launch: 'Launch',
  interception: 'Interception',
  impact: 'Impact',
} as const;

export const ESTIMATED_LAUNCH_CAPTION = 'Estimated launch';

export const SEVERITY_LEVELS = [1, 2, 3, 4, 5] as const;

export const SEVERITY_DESCRIPTIONS: Record<number, string> = {
  1: 'Intercepted or missed, with no damage reported',
  2: 'Local damage or a local clash',
  3: 'A town, significant site or ship attacked',
  4: 'Several sites attacked, a town captured, or a ship or aircraft lost',
  5: 'An attack across a whole theater',
};

/** The straits that an alert can follow. The list is bundled so that the editor works offline. */
export const STRAIT_NAMES: Record<string, string> = {
  hormuz: 'Strait of Hormuz',
  bab_el_mandeb: 'Bab el-Mandeb',
  suez: 'Suez Canal',
  turkish_straits: 'Turkish Straits',
  kerch: 'Kerch Strait',
};
