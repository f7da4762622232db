const light = {
  pageTop: '#e0f2fe',
  pageBottom: '#f8fafc',
  card: '#ffffff',
  line: '#cfe8f8',
  tint: '#e0f2fe',
  ink: '#0c2340',
  soft: '#475569',
  hint: '#64748b',
  action: '#d13f08',
  onAction: '#ffffff',
  link: '#0369a1',
  salad: '#0a7a55',
  saladTint: '#dcf5e3',
  fruit: '#be185d',
  fruitTint: '#ffe9dc',
  warning: '#854d0e',
  warningTint: '#fef3c7',
  danger: '#b42318',
  dangerTint: '#fee4e2',
  carbs: '#0284c7',
  fat: '#f59e0b',
  scrim: 'rgba(12, 35, 64, 0.5)',
  shimmer: 'rgba(255, 255, 255, 0.7)',
};

const dark = {
  pageTop: '#0c2340',
  pageBottom: '#071426',
  card: '#112a48',
  line: '#21436b',
  tint: '#173759',
  ink: '#eef6ff',
  soft: '#a9bdd4',
  hint: '#8ba3bf',
  action: '#ff7a45',
  onAction: '#1c0a00',
  link: '#7dd3fc',
  salad: '#5fdca4',
  saladTint: '#12403a',
  fruit: '#ff9dbb',
  fruitTint: '#47283a',
  warning: '#fcd34d',
  warningTint: '#3d3212',
  danger: '#fda29b',
  dangerTint: '#4a2229',
  carbs: '#38bdf8',
  fat: '#fbbf24',
  scrim: 'rgba(2, 8, 18, 0.7)',
  shimmer: 'rgba(255, 255, 255, 0.08)',
};

const themeOf = (colors, isDark) => ({
  isDark,
  colors,
  /** Pairs of a colour and the ground that it can be read on. */
  tones: {
    neutral: { ink: colors.soft, ground: colors.tint },
    info: { ink: colors.link, ground: colors.tint },
    salad: { ink: colors.salad, ground: colors.saladTint },
    fruit: { ink: colors.fruit, ground: colors.fruitTint },
    good: { ink: colors.salad, ground: colors.saladTint },
    warning: { ink: colors.warning, ground: colors.warningTint },
    danger: { ink: colors.danger, ground: colors.dangerTint },
  },
  shadows: {
    card: `0 4px 14px ${isDark ? 'rgba(0, 0, 0, 0.25)' : 'rgba(12, 35, 64, 0.07)'}`,
    floating: `0 10px 24px ${isDark ? 'rgba(0, 0, 0, 0.5)' : 'rgba(12, 35, 64, 0.2)'}`,
    glow: '0 4px 12px rgba(255, 90, 31, 0.3)',
  },
});

export const THEMES = { light: themeOf(light, false), dark: themeOf(dark, true) };

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const TYPE = {
  display: face('Nunito_900Black', 28, 34),
  title: face('Nunito_900Black', 20, 26),
  heading: face('Nunito_800ExtraBold', 16, 22),
  label: face('Nunito_800ExtraBold', 14, 19),
  tag: face('Nunito_800ExtraBold', 12, 16),
  body: face('Inter_400Regular', 15, 22),
  strong: face('Inter_600SemiBold', 15, 22),
  small: face('Inter_400Regular', 13, 18),
  smallStrong: face('Inter_600SemiBold', 13, 18),
};

export const RADIUS = { card: 20, control: 14, sheet: 28, pill: 999 };
export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 44;
export const TAB_BAR = { height: 66, margin: 16 };

/** Content stops widening here, so that a tablet shows a column and not a banner. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };
