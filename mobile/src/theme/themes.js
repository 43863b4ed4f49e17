const constantColors = {
  fill: '#4f46e5',
  onFill: '#ffffff',
  goodFill: '#047857',
  badFill: '#b91c1c',
  overlay: 'rgba(10, 10, 10, 0.66)',
  backdrop: '#000000',
};

const darkColors = {
  ...constantColors,
  page: '#0a0a0a',
  panel: '#161616',
  card: '#1a1a1a',
  outline: '#262626',
  control: '#6b7280',
  fieldOutline: '#3a3a42',
  text: '#ffffff',
  quiet: '#9ca3af',
  accent: '#818cf8',
  wash: '#232329',
  good: '#10b981',
  waiting: '#f59e0b',
  bad: '#f87171',
  goodWash: '#10271f',
  waitingWash: '#2b2110',
  badWash: '#2e1819',
  star: '#fbbf24',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const lightColors = {
  ...constantColors,
  page: '#f5f7fb',
  panel: '#ffffff',
  card: '#f3f4f6',
  outline: '#e5e7eb',
  control: '#858d9b',
  fieldOutline: '#cdd2db',
  text: '#111827',
  quiet: '#4b5563',
  accent: '#4f46e5',
  wash: '#eef2ff',
  good: '#047857',
  waiting: '#92400e',
  bad: '#b91c1c',
  goodWash: '#e3f8ee',
  waitingWash: '#fef3d7',
  badWash: '#fdeaea',
  star: '#d97706',
  scrim: 'rgba(17, 24, 39, 0.45)',
};

const type = {
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  detail: {
    fontSize: 26,
    lineHeight: 32,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

function buildTheme(dark, colors) {
  return {
    dark,
    colors,
    type,
    tones: {
      neutral: { text: colors.quiet, wash: colors.outline },
      info: { text: colors.accent, wash: colors.wash },
      good: { text: colors.good, wash: colors.goodWash },
      waiting: { text: colors.waiting, wash: colors.waitingWash },
      bad: { text: colors.bad, wash: colors.badWash },
    },
    space: (steps) => steps * 4,
    gutter: 20,
    wideGutter: 24,
    radius: { field: 10, button: 12, panel: 16, card: 20, pill: 999 },
    touch: 44,
    fieldHeight: 56,
    tabBar: { height: 70, inset: 15 },
    columnWidth: 480,
    shadow: { boxShadow: `0 8px 24px rgba(0, 0, 0, ${dark ? 0.5 : 0.12})` },
  };
}

export const darkTheme = buildTheme(true, darkColors);
export const lightTheme = buildTheme(false, lightColors);
