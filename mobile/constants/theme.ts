/** Colours by role. Teal marks actions and focus; black marks selection. */
export const colors = {
  page: '#FFFFFF',
  surface: '#F7F7F7',
  rule: '#E8E8E8',
  border: '#D0D0D0',
  outline: '#898989',
  ink: '#000000',
  strong: '#2A2A2A',
  muted: '#5A5A5A',
  hint: '#717171',
  inverse: '#FFFFFF',
  action: '#23837B',
  actionOutline: '#03A093',
  actionWash: '#F2FFFE',
  actionTint: '#BEFDF8',
  link: '#007A7A',
  focus: '#00877C',
  danger: '#DD2626',
  error: '#CD1515',
  errorWash: '#FFF5F5',
  errorTint: '#FDC0C0',
  warning: '#875300',
  warningFill: '#E9A840',
  warningWash: '#FFFBF5',
  warningTint: '#FDE6C0',
  success: '#0E870E',
  info: '#0924B8',
  infoWash: '#F5F6FF',
  infoTint: '#C0C9FD',
  captured: '#3FE9DB',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shade: 'rgba(0, 0, 0, 0.45)',
} as const;
export type ColorRole = keyof typeof colors;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textSizes = {
  page: 24,
  sheet: 21,
  header: 18,
  body: 16,
  small: 14,
  caption: 12,
} as const;

export const space = { hair: 4, row: 8, gutter: 12, card: 16, block: 20, page: 24 } as const;

export const radius = { field: 8, button: 12, tab: 14, sheet: 16, pill: 999 } as const;

export const TARGET_PT = 44;
export const TOP_BAR_PT = 48;

/** In a desktop browser: the app's column, a form's, and where two columns begin. */
export const widths = { app: 1040, form: 560, twoColumns: 820 } as const;
