import {useNavigation} from '@react-navigation/native';
import {useId} from 'react';
import {Pressable, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {usePalette} from '../../utils/hooks/usePalette';
import {useProfile} from '../../utils/hooks/useProfile';
import {t} from '../../utils/i18n';
import {Avatar} from '../Avatar';

export function ProfileButton() {
  const navigation = useNavigation();
  const profile = useProfile();
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Pressable
      role="button"
      aria-label={t('profile.open')}
      onPress={() => navigation.navigate('Profile')}
      className="h-[46px] w-[46px] items-center justify-center active:opacity-70">
      <View className="absolute inset-0">
        <Svg width={46} height={46}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={palette.violet} />
              <Stop offset={1} stopColor={palette.accent} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={23}
            cy={23}
            r={22}
            fill="none"
            stroke={`url(#${gradientId})`}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <Avatar member={profile} size={38} />
    </Pressable>
  );
}
