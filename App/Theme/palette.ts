const lightPalette = {
  background: '#F5F5F3',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE8',
  divider: '#E2E1DD',
  outline: '#85847F',
  text: '#15161A',
  textSecondary: '#5D5F66',
  primary: '#F8B132',
  onPrimary: '#15161A',
  header: '#F8B132',
  onHeader: '#15161A',
  onHeaderSecondary: '#43320F',
  accent: '#8A5A00',
  accentBackground: '#FEF5E3',
  success: '#1B7A3D',
  successBackground: '#E9F5EC',
  warning: '#B4400A',
  warningBackground: '#FDEEE4',
  critical: '#C01818',
  criticalBackground: '#FCE9E9',
  /** Text on a fill of `text`, `textSecondary`, a status color or a series color. */
  onFill: '#FFFFFF',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  background: '#111215',
  surface: '#1D1F24',
  surfaceMuted: '#2A2D33',
  divider: '#30333A',
  outline: '#7C808A',
  text: '#F2F2F0',
  textSecondary: '#A6A9B1',
  primary: '#F8B132',
  onPrimary: '#15161A',
  header: '#1D1F24',
  onHeader: '#F2F2F0',
  onHeaderSecondary: '#A6A9B1',
  accent: '#F8B132',
  accentBackground: '#33290F',
  success: '#55C47D',
  successBackground: '#14301E',
  warning: '#FF9A5C',
  warningBackground: '#38230F',
  critical: '#FF7B72',
  criticalBackground: '#3D1717',
  onFill: '#15161A',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  /** The color of channel `n` is at index `n - 1`, on every screen. */
  seriesColors: readonly string[];
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: lightPalette,
  // prettier-ignore
  seriesColors: ['#1F6FD0', '#0B8577', '#8A4FD3', '#557C10', '#C23C8E', '#7A5C3E', '#0A7A9C', '#4A5670'],
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: darkPalette,
  // prettier-ignore
  seriesColors: ['#62A8FF', '#35CDB9', '#B98CF7', '#A4CE4E', '#F27FC2', '#C9A581', '#6FD3F2', '#A9B6D3'],
};
