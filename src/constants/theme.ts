export const colors = {
  screen: '#151718',
  bar: '#121212',
  card: '#1A1D1F',
  cardOutline: '#2C2F32',
  group: '#202325',
  separator: '#202325',
  groupSeparator: '#33373A',
  control: '#2C2F32',
  track: '#3A3F43',
  sheetHandle: '#5C6166',
  glass: 'rgba(32, 35, 37, 0.95)',
  glassOutline: 'rgba(255, 255, 255, 0.14)',
  text: '#ECEDEE',
  textSecondary: '#A6ACB1',
  iconInactive: '#9BA1A6',
  textOnFill: '#11181C',
  action: '#4BADD6',
  actionFill: '#1F2629',
  accent: '#FC9E23',
  danger: '#FF6B5E',
  bannerText: '#FFD980',
  bannerFill: '#2A2517',
} as const;

export const markerColors = {
  launch: '#FFC46B',
  interception: '#8FE3FF',
  impact: '#FF5C47',
  hardware: '#D5DEE5',
} as const;

export const mapColors = {
  ocean: '#0F151B',
  land: '#2C2F32',
  atmosphere: '#68A0D0',
  coast: '#5C707D',
  border: '#8F989F',
  region: '#464C52',
  river: '#2F4654',
  countryLabel: '#AEB7BE',
  cityLabel: '#EEF1F3',
  seaLabel: '#6F93AE',
} as const;

export const straitStatusColors = {
  open: '#65D82D',
  restricted: '#FFC933',
  closed: '#FF6B5E',
  unknown: '#A6ACB1',
} as const;

export const trendColors = { rising: '#FF8A5C', steady: '#A6ACB1', easing: '#4BADD6' } as const;

const severityColors = ['#FFE866', '#FFC933', '#FC9E23', '#FF6900', '#FF3B30'];

export function getSeverityColor(severity: number): string {
  return severityColors[severity - 1] ?? colors.textSecondary;
}

/** Returns hexColor (#RRGGBB) at 19% opacity, the fill of a chip with that text colour. */
export function getTintedFill(hexColor: string): string {
  return `${hexColor}30`;
}

/** Above this opacity the day's text would fall below a contrast of 4.5:1. */
const MAX_SHADE_OPACITY = 0.5;

/** Returns the opacity of the accent colour behind a calendar day that has count events. */
export function getDayShadeOpacity(count: number, maxCount: number): number {
  return (MAX_SHADE_OPACITY * count) / maxCount;
}

export const fontFamilies = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const radii = { badge: 6, card: 10, chip: 16, sheet: 20, pill: 999 } as const;

export const spacing = { rowVertical: 12, rowHorizontal: 16, page: 20 } as const;

export const sizes = { touchTarget: 44, badge: 45, settingsRow: 48 } as const;
