import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Light status bar content, for a screen whose top is deep green in both color schemes. */
export function BrandStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
