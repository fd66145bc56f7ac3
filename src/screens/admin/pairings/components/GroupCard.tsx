import {Pressable, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Badge} from '../../../../components/Badge';
import {MAX_GROUP_SIZE} from '../../../../constants/limits';
import type {Group, MemberSummary} from '../../../../services/types';
import {formatTime} from '../../../../utils/helpers/leagueTime';
import {useLeague} from '../../../../utils/hooks/useLeague';
import {t} from '../../../../utils/i18n';
import {OpenSlot, type SlotMode} from './OpenSlot';
import {PlayerTile} from './PlayerTile';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface GroupCardProps {
  group: Group;
  teeTime: string;
  slotMode: SlotMode;
  selectedId: string | undefined;
  onPress: () => void;
  onPressPlayer: (player: MemberSummary) => void;
}

export function GroupCard({
  group: {number, startTime, members},
  teeTime,
  slotMode,
  selectedId,
  onPress,
  onPressPlayer,
}: GroupCardProps) {
  const {timeZone} = useLeague();
  const {fontScale} = useWindowDimensions();
  const cellClass =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 'w-full p-1' : 'w-1/2 p-1';
  const isFull = members.length >= MAX_GROUP_SIZE;
  const title = t('groups.number', {number});
  const time = formatTime(startTime ?? teeTime, timeZone);
  const size = t('pairings.groupSize', {
    count: members.length,
    maxSize: MAX_GROUP_SIZE,
  });
  return (
    <View className="rounded-card bg-surface pb-3">
      <Pressable
        role="button"
        aria-label={`${title}, ${time}, ${size}`}
        onPress={() => onPress()}
        className="min-h-11 flex-row items-center gap-2 px-4 pb-1 pt-4 active:opacity-60">
        <AppText variant="strong" className="flex-1">
          {title}
          <AppText color="secondary">{` · ${time}`}</AppText>
        </AppText>
        <Badge label={size} tone={isFull ? 'success' : 'neutral'} />
      </Pressable>
      <View className="flex-row flex-wrap px-3">
        {members.map(player => (
          <View key={player.id} className={cellClass}>
            <PlayerTile
              player={player}
              variant="tile"
              isSelected={player.id === selectedId}
              onPress={onPressPlayer}
            />
          </View>
        ))}
        {!isFull && (
          <View className={cellClass}>
            <OpenSlot mode={slotMode} groupNumber={number} onPress={onPress} />
          </View>
        )}
      </View>
    </View>
  );
}
