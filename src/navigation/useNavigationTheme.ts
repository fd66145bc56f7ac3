import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {usePalette} from '../utils/hooks/usePalette';

/** Sets the color that shows between screens during a transition. */
export function useNavigationTheme(): Theme {
  const {background} = usePalette();
  return useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
}
