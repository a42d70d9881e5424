const colors = {
  page: '#E0E0E0',
  card: '#F4F4F4',
  field: '#FFFFFF',
  border: '#BEBEBE',
  divider: '#D6D6D6',
  outline: '#7F7F7F',
  heading: '#1A1A1C',
  body: '#3A3A3C',
  hint: '#5A5A5C',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  accent: '#FFA500',
  good: '#065F46',
  warning: '#92400E',
  bad: '#B01818',
  scrim: 'rgba(0, 0, 0, 0.45)',
} as const;

const fonts = {
  regular: 'WorkSans_400Regular',
  semibold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
} as const;

export const theme = {
  colors,
  fonts,
  tones: {
    neutral: { text: colors.body, fill: '#DCDDE1' },
    good: { text: colors.good, fill: '#D1FAE5' },
    warning: { text: colors.warning, fill: '#FFEBC2' },
    bad: { text: colors.bad, fill: '#FDE0E0' },
  },
  map: {
    ground: '#E9EAE4',
    sea: '#C3D0D4',
    grid: '#DADCD3',
    siteFill: 'rgba(255, 165, 0, 0.16)',
    siteLine: '#C77F00',
    halo: 'rgba(0, 0, 0, 0.09)',
    start: '#16A34A',
    faded: '#737373',
  },
  type: {
    hero: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, color: colors.heading },
    figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, color: colors.heading },
    title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, color: colors.heading },
    heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, color: colors.heading },
    strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, color: colors.heading },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, color: colors.body },
    label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, color: colors.heading },
    hint: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.hint },
    tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, color: colors.heading },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.hint },
  },
  space: (steps: number) => steps * 8,
  radius: { small: 8, field: 12, card: 24, feature: 40, pill: 999 },
  target: 48,
  widths: { desk: 900, form: 520, page: 760, columns: 1040, panel: 400, rail: 232 },
} as const;

export type Color = keyof typeof colors;
export type Tone = keyof typeof theme.tones;
