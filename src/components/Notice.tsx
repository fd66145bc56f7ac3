import {View} from 'react-native';
import {useAnnouncement} from '../utils/hooks/useAnnouncement';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TextLink} from './TextLink';
import {TONES, type Tone} from './tones';

interface NoticeProps {
  message: string;
  /** A `danger` notice is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

export function Notice({
  message,
  tone = 'info',
  icon = 'alert',
  action,
}: NoticeProps) {
  const {className, color} = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-[20px] px-3.5 py-3 ${className}`}>
      <Icon name={icon} color={color} />
      <View className="flex-1 items-start gap-1 pt-px">
        <AppText variant="label" color={color}>
          {message}
        </AppText>
        {action && <TextLink {...action} color={color} isUnderlined />}
      </View>
    </View>
  );
}
