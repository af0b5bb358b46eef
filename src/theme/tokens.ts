/** The design tokens. tailwind.config.js turns each into a class, such as `bg-primary-tint`. */

export const colors = {
  transparent: 'transparent',
  surface: '#FFFFFF',
  canvas: '#F5F8F5',
  field: '#F2F5F2',
  outline: '#DFE6E0',
  backdrop: '#14201A80',
  foreground: '#14201A',
  secondary: '#55665C',
  inverse: '#FFFFFF',
  'inverse-track': '#FFFFFF4D',
  primary: '#1B5E3A',
  'primary-light': '#2F7D4A',
  'primary-soft': '#9CCBA7',
  'primary-tint': '#E7F3EA',
  danger: '#B3261E',
  'danger-soft': '#F0B4AF',
  'danger-tint': '#FDEBE9',
  warning: '#855400',
  'warning-tint': '#FFF3D1',
  info: '#1D5A8F',
  'info-tint': '#E4F0FA',
} as const;

export type ColorName = keyof typeof colors;

export const illustrationColors = {
  leaf: '#4C9A5F',
  hill: '#C3E2C9',
  trunk: '#6B4A2F',
  fruit: '#D9453B',
  sun: '#F6CF6B',
} as const;

export const primaryGradient = [colors.primary, colors['primary-light']] as const;

/** The colours that Clinic Settings offers for a clinic's brand. */
export const brandSwatches = {
  green: colors.primary,
  teal: '#0B6E75',
  blue: '#1D5A8F',
  purple: '#6A3D8F',
  red: '#A8233A',
  orange: '#B5500B',
} as const;

export const radii = { card: 16, sheet: 24 } as const;

/** `tabBar` is the bar's height above the safe area, at its largest font scale. */
export const sizes = { gutter: 20, touch: 48, tabBar: 66, field: 50 } as const;

export const shadows = {
  raised: { boxShadow: '0 4px 12px #1B5E3A40' },
  bar: { boxShadow: '0 -2px 12px #14201A1F' },
} as const;
