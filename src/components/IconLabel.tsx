import {View} from 'react-native';
import type {ColorName} from '../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconColor?: ColorName;
  className?: string;
}

export function IconLabel({
  icon,
  label,
  color = 'secondary',
  iconColor = color,
  className = '',
}: IconLabelProps) {
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Icon name={icon} size={17} color={iconColor} />
      <AppText variant="label" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
