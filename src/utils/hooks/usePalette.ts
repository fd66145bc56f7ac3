import {useColorScheme} from 'react-native';
import {PALETTES, type Palette} from '../../constants/theme';

/** The theme's colors as values, for props that take no class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
