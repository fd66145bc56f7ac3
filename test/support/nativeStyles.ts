/** Stands for global.css, so that screens render through NativeWind's phone runtime. */
import {StyleSheet} from 'nativewind';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
// NativeWind skips this import under Jest.
import 'react-native-css-interop/dist/runtime/components';

export const nativeStyles = cssToReactNativeRuntime(process.env.NATIVE_CSS!, {
  inlineRem: 16,
});

StyleSheet.registerCompiled(nativeStyles);
