export const colors = {
  brand: '#0284c7',
  // Dark enough to stand behind small white text, or to be small text.
  action: '#0369a1',
  brandSoft: '#e0f2fe',
  brandFaint: '#f0f9ff',
  ink: '#0f172a',
  body: '#334155',
  secondary: '#475569',
  muted: '#64748b',
  page: '#f8fafc',
  white: '#ffffff',
  chip: '#f1f5f9',
  border: '#e2e8f0',
  fieldBorder: '#cbd5e1',
  danger: '#b91c1c',
  heart: '#e11d48',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

/** Fill, border and text colours for notices, pills and icon discs. A chart's `stroke` is brighter. */
export const tones = {
  neutral: { fill: colors.chip, border: colors.border, text: colors.body },
  info: { fill: colors.brandFaint, border: '#bae6fd', text: colors.action },
  caution: { fill: '#fffbeb', border: '#fde68a', text: '#92400e', stroke: '#d97706' },
  danger: { fill: '#fef2f2', border: '#fecaca', text: colors.danger },
  verified: { fill: '#f0fdf4', border: '#bbf7d0', text: '#166534' },
};

// One family for each weight: Android drops a custom font that is given a fontWeight.
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const face = (fontFamily, fontSize, lineHeight, color) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const lettering = {
  hero: { ...face(fonts.extraBold, 28, 35, colors.ink), letterSpacing: -0.5 },
  title: { ...face(fonts.extraBold, 22, 29, colors.ink), letterSpacing: -0.3 },
  price: { ...face(fonts.extraBold, 21, 27, colors.action), letterSpacing: -0.3 },
  heading: face(fonts.bold, 17, 24, colors.ink),
  strong: face(fonts.semibold, 15, 22, colors.ink),
  body: face(fonts.regular, 15, 22, colors.body),
  input: { fontFamily: fonts.regular, fontSize: 16, color: colors.ink },
  label: face(fonts.semibold, 14, 20, colors.body),
  meta: face(fonts.regular, 13, 19, colors.secondary),
  tag: face(fonts.semibold, 12, 17, colors.body),
};

export const radius = { field: 8, card: 12, photo: 14, sheet: 20, pill: 999 };

export const space = { gutter: 16, card: 14, gap: 12, touch: 44 };

/** In a wide window the app is a column this wide. */
export const column = { alignSelf: 'center', maxWidth: 560, width: '100%' };

export const shadow = { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.12)' };
