// Token: [light, dark]. `primaryTint` is `colors.primaryTint` and `bg-primary-tint`.
const COLOR_TOKENS = {
  background: ['#F3F4F6', '#0B1220'],
  card: ['#FFFFFF', '#172033'],
  border: ['#E5E7EB', '#2A364B'],
  outline: ['#C4C9D2', '#46546D'],
  ink: ['#111827', '#F9FAFB'],
  muted: ['#5B6472', '#9CA3AF'],
  primary: ['#0F766E', '#2DD4BF'],
  primaryTint: ['#DDF5F1', '#123B3C'],
  onPrimary: ['#FFFFFF', '#042F2E'],
  amber: ['#92400E', '#FCD34D'],
  amberTint: ['#FEF3C7', '#43341A'],
  blue: ['#1D4ED8', '#93C5FD'],
  blueTint: ['#DBEAFE', '#1B3260'],
  green: ['#047857', '#6EE7B7'],
  greenTint: ['#D1FAE5', '#123D34'],
  red: ['#B91C1C', '#FCA5A5'],
  redTint: ['#FEE2E2', '#47202A'],
  onRed: ['#FFFFFF', '#450A0A'],
  violet: ['#6D28D9', '#C4B5FD'],
  violetTint: ['#EDE9FE', '#33275E'],
  mutedTint: ['#E5E7EB', '#2A364B'],
  band: ['#8FDDD1', '#1C7C74'],
  chartTeal: ['#2BA597', '#2DD4BF'],
  chartAmber: ['#D97706', '#FBBF24'],
  chartRed: ['#DC2626', '#F87171'],
  // These keep one value in both schemes: they are drawn on gradients, the camera or paper.
  white: ['#FFFFFF', '#FFFFFF'],
  black: ['#000000', '#000000'],
  night: ['#0B1220', '#0B1220'],
  mint: ['#5EEAD4', '#5EEAD4'],
  alert: ['#DC2626', '#DC2626'],
};

function selectColors(schemeIndex) {
  return Object.fromEntries(
    Object.entries(COLOR_TOKENS).map(([name, values]) => [
      name,
      values[schemeIndex],
    ]),
  );
}

export const COLORS = { light: selectColors(0), dark: selectColors(1) };

export const GRADIENTS = {
  brand: ['#053F3A', '#0F766E', '#189586'],
  // The tiles end at the lightest shade on which white text has a contrast of 4.5.
  amber: ['#9F4409', '#BD5B08'],
  blue: ['#1D4ED8', '#3170EC'],
  green: ['#046C4E', '#058760'],
  violet: ['#6D28D9', '#8756F3'],
};
