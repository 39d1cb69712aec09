export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FBF6EE',
  card: '#FFFFFF',
  shelf: '#F1E9DC',
  text: '#2B2622',
  quietText: '#675D53',
  line: '#DDD2C2',
  buttonLine: '#D3C6B3',
  /** Outlines of fields and toggles, which need a contrast of 3:1. */
  controlLine: '#8A7F72',
  action: '#1F7A4D',
  onAction: '#FFFFFF',
  success: '#17613C',
  successBackground: '#DDF1E4',
  warning: '#6E4A00',
  warningBackground: '#FCEDC6',
  danger: '#A3271C',
  dangerBackground: '#FCE1DD',
  shadow: 'rgba(70, 50, 30, 0.14)',
  backdrop: 'rgba(28, 26, 25, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#1C1A19',
  card: '#36322E',
  shelf: '#272421',
  text: '#F5EFE6',
  quietText: '#BDB3A6',
  line: '#4B453F',
  buttonLine: '#6B635A',
  controlLine: '#94897C',
  action: '#6FD39B',
  onAction: '#10281B',
  success: '#9BE5BB',
  successBackground: '#1E3F2D',
  warning: '#F5D58A',
  warningBackground: '#473816',
  danger: '#FFB4AA',
  dangerBackground: '#52241F',
  shadow: 'rgba(0, 0, 0, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Readonly<Record<ColorScheme, Colors>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Readonly<Record<Tone, { foreground: ColorName; background: ColorName }>> =
  {
    neutral: { foreground: 'text', background: 'shelf' },
    success: { foreground: 'success', background: 'successBackground' },
    warning: { foreground: 'warning', background: 'warningBackground' },
    danger: { foreground: 'danger', background: 'dangerBackground' },
  };
