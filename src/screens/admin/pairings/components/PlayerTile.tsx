import {Pressable, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Avatar} from '../../../../components/Avatar';
import type {MemberSummary} from '../../../../services/types';
import {
  getDisplayName,
  getIndustryLabel,
} from '../../../../utils/helpers/memberDisplay';

// On a narrower phone, two tiles with avatars leave too little width for a name.
const MIN_AVATAR_WINDOW_WIDTH = 360;

const VARIANTS = {
  tile: {className: 'grow rounded-field', backgroundClass: 'bg-muted'},
  chip: {
    className: 'max-w-full rounded-full pr-3.5',
    backgroundClass: 'bg-surface',
  },
};

interface PlayerTileProps {
  player: MemberSummary;
  /** A `tile` fills a slot of a group and adds the industry; a `chip` fits its name. */
  variant: keyof typeof VARIANTS;
  isSelected: boolean;
  onPress: (player: MemberSummary) => void;
}

export function PlayerTile({
  player,
  variant,
  isSelected,
  onPress,
}: PlayerTileProps) {
  const {className, backgroundClass} = VARIANTS[variant];
  const hasAvatar = useWindowDimensions().width >= MIN_AVATAR_WINDOW_WIDTH;
  const name = getDisplayName(player);
  const industry = getIndustryLabel(player.industry);
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${industry}`}
      aria-selected={isSelected}
      onPress={() => onPress(player)}
      className={`min-h-11 flex-row items-center gap-2 p-1.5 active:opacity-70 ${className} ${isSelected ? 'bg-inverse' : backgroundClass}`}>
      {hasAvatar && <Avatar member={player} size={32} />}
      <View className={hasAvatar ? 'shrink' : 'shrink pl-2'}>
        <AppText
          variant="label"
          color={isSelected ? 'on-inverse' : 'foreground'}
          numberOfLines={2}>
          {name}
        </AppText>
        {variant === 'tile' && (
          <AppText
            variant="caption"
            color={isSelected ? 'on-inverse' : 'secondary'}
            numberOfLines={1}>
            {industry}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
