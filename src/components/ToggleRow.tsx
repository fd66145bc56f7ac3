import {Pressable, View} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ToggleRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({icon, label, isOn, onChange}: ToggleRowProps) {
  const {haptics} = useDevice();
  const trackClass = isOn
    ? 'items-end bg-switch-on'
    : 'items-start bg-switch-off';

  function toggleValue() {
    haptics.playLightImpact();
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggleValue}
      className="min-h-13 flex-row items-center gap-3 py-2.5 active:opacity-60">
      <Icon name={icon} size={22} />
      <AppText className="flex-1">{label}</AppText>
      <View className={`w-[50px] rounded-full p-0.5 ${trackClass}`}>
        <View className="h-[26px] w-[26px] rounded-full bg-on-brand" />
      </View>
    </Pressable>
  );
}
