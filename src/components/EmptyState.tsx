import {useWindowDimensions, View} from 'react-native';
import {SHORT_SCREEN_HEIGHT} from '../constants/theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {TONES, type Tone} from './tones';

export interface IllustratedMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

export function IllustratedMessage({
  icon,
  title,
  message,
  tone = 'success',
  size,
}: IllustratedMessageProps & {size: number}) {
  const {className, color} = TONES[tone];
  return (
    <View className="items-center gap-1.5">
      <View
        className={`mb-3 items-center justify-center rounded-full ${className}`}
        style={{width: size, height: size}}>
        <Icon name={icon} size={size * 0.46} color={color} variant="Bulk" />
      </View>
      <AppText
        role="heading"
        variant="heading"
        className="max-w-full text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="max-w-full text-center">
        {message}
      </AppText>
    </View>
  );
}

interface EmptyStateProps extends IllustratedMessageProps {
  action?: ButtonProps;
}

export function EmptyState({action, ...messageProps}: EmptyStateProps) {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View
      className={`grow items-center justify-center gap-4 ${isShortScreen ? 'py-1' : 'px-5 py-8'}`}>
      <IllustratedMessage {...messageProps} size={isShortScreen ? 56 : 96} />
      {action && <Button {...action} />}
    </View>
  );
}
