import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {FLOATING_SHADOW} from '../constants/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

function renderToast({
  type,
  text1,
  isVisible,
  hide,
}: ToastConfigParams<unknown>) {
  if (!text1) {
    return null;
  }
  return (
    <View aria-hidden={!isVisible} className="w-full px-5">
      <Pressable
        onPress={() => hide()}
        role="alert"
        className="min-h-13 flex-row items-center gap-3 rounded-[20px] bg-inverse px-4 py-3"
        style={FLOATING_SHADOW}>
        <Icon
          name={type === 'error' ? 'alert' : 'check'}
          color="on-inverse"
          variant="Bold"
        />
        <AppText variant="label" color="on-inverse" className="flex-1">
          {text1}
        </AppText>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {success: renderToast, error: renderToast};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
