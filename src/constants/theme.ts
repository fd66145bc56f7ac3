import colors from './colors.json';

export const PALETTES = {
  light: {...colors.light, ...colors.fixed},
  dark: {...colors.dark, ...colors.fixed},
};

export type Palette = typeof PALETTES.light;
export type ColorName = keyof Palette;

export const AVATAR_COLORS = [
  '#DCEDB0',
  '#D9D8FA',
  '#FFE2B8',
  '#C8E9F8',
  '#F9D3DC',
  '#C4EEDB',
];

export const GUTTER = 20;
export const TAB_BAR_HEIGHT = 64;
export const SHORT_SCREEN_HEIGHT = 660;
export const MAX_FONT_SCALE = 2;
export const FLOATING_SHADOW = {boxShadow: '0 8px 24px rgba(0, 0, 0, 0.16)'};
export const HEADER_SHADOW = {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)'};
