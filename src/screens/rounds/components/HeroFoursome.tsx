import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import type {Group} from '../../../services/types';
import {getFirstName} from '../../../utils/helpers/memberDisplay';
import {useLeague} from '../../../utils/hooks/useLeague';
import {useProfile} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';
import {appendStartTime} from '../roundText';

interface HeroFoursomeProps {
  group: Group;
  onPress: () => void;
}

export function HeroFoursome({group, onPress}: HeroFoursomeProps) {
  const profile = useProfile();
  const {timeZone} = useLeague();
  const partners = group.members.filter(member => member.id !== profile.id);
  const title = `${t('groups.yourFoursome')} · ${t('groups.number', {number: group.number})}`;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="gap-2.5 active:opacity-70">
      <View className="flex-row items-center gap-2">
        <AppText variant="label" color="on-brand-secondary" className="flex-1">
          {appendStartTime(title, group, timeZone)}
        </AppText>
        <Icon name="chevronRight" size={16} color="on-brand" />
      </View>
      <View className="-mx-2 flex-row">
        {[profile, ...partners].map(member => (
          <View key={member.id} className="w-1/4 items-center gap-1 px-0.5">
            <Avatar member={member} size={52} />
            <AppText
              variant="label"
              color="on-brand"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className="max-w-full">
              {member === profile ? t('common.you') : getFirstName(member)}
            </AppText>
          </View>
        ))}
      </View>
    </Pressable>
  );
}
