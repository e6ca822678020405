// Colours by meaning. Each tone is an `ink` for text and icons, on its `tint`.

/** A lid's light, which is the same by day and by night. */
const LIT = {ink: '#3B1A03', tint: '#FCD34D'};

const light = {
  page: '#F5F7FA',
  card: '#FFFFFF',
  text: '#111827',
  muted: '#4B5563',
  line: '#E5E7EB',
  outline: '#6B7280',
  primary: '#3470c3',
  onPrimary: '#FFFFFF',
  info: {ink: '#2356a0', tint: '#E0F2FE'},
  good: {ink: '#166534', tint: '#DCFCE7'},
  warn: {ink: '#92400e', tint: '#FEF3C7'},
  bad: {ink: '#991b1b', tint: '#FEE2E2'},
  plain: {ink: '#374151', tint: '#EFF3F8'},
  lit: LIT,
};

const dark = {
  page: '#0F1117',
  card: '#1A1D27',
  text: '#F9FAFB',
  muted: '#C3C9D4',
  line: '#2D3148',
  outline: '#9CA3AF',
  primary: '#5a8fd4',
  onPrimary: '#0F1117',
  info: {ink: '#A9CBF5', tint: '#14284A'},
  good: {ink: '#86EFAC', tint: '#052e16'},
  warn: {ink: '#FCD34D', tint: '#451a03'},
  bad: {ink: '#FCA5A5', tint: '#450a0a'},
  plain: {ink: '#E5E7EB', tint: '#252836'},
  lit: LIT,
};

const lightContrast = {
  ...light,
  text: '#000000',
  muted: '#1F2937',
  line: '#000000',
  outline: '#000000',
  primary: '#123A75',
  info: {...light.info, ink: '#123A75'},
  good: {...light.good, ink: '#0B3D1E'},
  warn: {...light.warn, ink: '#5C2606'},
  bad: {...light.bad, ink: '#701010'},
  plain: {...light.plain, ink: '#000000'},
};

const darkContrast = {
  ...dark,
  page: '#000000',
  card: '#000000',
  text: '#FFFFFF',
  muted: '#F3F4F6',
  line: '#FFFFFF',
  outline: '#FFFFFF',
  primary: dark.info.ink,
  onPrimary: '#000000',
};

export function colorsFor({isDark, highContrast}) {
  if (highContrast) return isDark ? darkContrast : lightContrast;
  return isDark ? dark : light;
}
