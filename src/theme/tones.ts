import type { ColorName } from './tokens';

/** Pairs of a text colour and the tint behind it, for tags, banners and tiles. */
export const tones = {
  neutral: { foreground: 'secondary', background: 'field' },
  primary: { foreground: 'primary', background: 'primary-tint' },
  info: { foreground: 'info', background: 'info-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
  surface: { foreground: 'primary', background: 'surface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
