export interface Colors {
  scheme: 'dark' | 'light';
  page: string;
  card: string;
  field: string;
  divider: string;
  text: string;
  mutedText: string;
  disabledText: string;
  primary: string;
  onPrimary: string;
  accent: string;
  accentTint: string;
  warning: string;
  /** For bars, which need less contrast than text. */
  warningFill: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  switchTrack: string;
  switchThumb: string;
  series: readonly string[];
}

export const DARK_COLORS: Colors = {
  scheme: 'dark',
  page: '#000000',
  card: '#141414',
  field: '#1C1C1E',
  divider: '#2C2C2E',
  text: '#FFFFFF',
  mutedText: '#9A9AA0',
  disabledText: '#66666C',
  primary: '#30D158',
  onPrimary: '#000000',
  accent: '#30D158',
  accentTint: '#15291A',
  warning: '#FF9F0A',
  warningFill: '#FF9F0A',
  warningTint: '#332512',
  danger: '#FF6B61',
  dangerTint: '#331A18',
  switchTrack: '#3A3A3C',
  switchThumb: '#FFFFFF',
  series: ['#30D158', '#4DA3FF', '#C58AF9', '#FFB340', '#FF7EB0', '#4DD4E0'],
};

export const LIGHT_COLORS: Colors = {
  scheme: 'light',
  page: '#F5F5F7',
  card: '#FFFFFF',
  field: '#E8E8ED',
  divider: '#E0E0E5',
  text: '#1C1C1E',
  mutedText: '#5F5F66',
  disabledText: '#96969C',
  primary: '#30D158',
  onPrimary: '#000000',
  accent: '#13752F',
  accentTint: '#DFF5E4',
  warning: '#9A5200',
  warningFill: '#D97A00',
  warningTint: '#FFF0DB',
  danger: '#C4281C',
  dangerTint: '#FDE7E5',
  switchTrack: '#C7C7CC',
  switchThumb: '#FFFFFF',
  series: ['#1E9E44', '#0A74DA', '#9B45D6', '#C26A00', '#D6336C', '#0E8F9B'],
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export function getToneColors(
  colors: Colors,
  tone: Tone,
): { foreground: string; background: string } {
  const toneColors = {
    neutral: { foreground: colors.mutedText, background: colors.field },
    accent: { foreground: colors.accent, background: colors.accentTint },
    warning: { foreground: colors.warning, background: colors.warningTint },
    danger: { foreground: colors.danger, background: colors.dangerTint },
  };
  return toneColors[tone];
}

export function getSeriesColor(colors: Colors, seriesIndex: number): string {
  return colors.series[seriesIndex % colors.series.length] ?? colors.accent;
}
