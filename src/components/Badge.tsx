import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TONES, type Tone} from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {className, color} = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-[5px] ${className}`}>
      {icon && (
        <Icon
          name={icon}
          size={14}
          color={color}
          variant={tone === 'accent' ? 'Bold' : 'Linear'}
        />
      )}
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        className="shrink">
        {label}
      </AppText>
    </View>
  );
}

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({count}: {count: number}) {
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
      <AppText variant="badge" color="on-accent" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
