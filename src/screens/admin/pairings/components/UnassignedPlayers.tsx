import {View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Button} from '../../../../components/Button';
import type {MemberSummary} from '../../../../services/types';
import {t} from '../../../../utils/i18n';
import type {PlayerSelection} from '../usePlayerSelection';
import {PlayerTile} from './PlayerTile';

// More chips would push the groups off the screen, so the rest are in the searchable picker.
const MAX_CHIP_COUNT = 6;

interface UnassignedPlayersProps {
  players: MemberSummary[];
  selection: PlayerSelection;
}

export function UnassignedPlayers({
  players,
  selection,
}: UnassignedPlayersProps) {
  const hiddenCount = players.length - MAX_CHIP_COUNT;
  return (
    <View className="gap-2">
      <AppText
        role="heading"
        variant="label"
        color="secondary"
        className="px-1">
        {t('pairings.unassigned')}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {players.slice(0, MAX_CHIP_COUNT).map(player => (
          <PlayerTile
            key={player.id}
            player={player}
            variant="chip"
            isSelected={player.id === selection.selectedPlayer?.id}
            onPress={selection.pressPlayer}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={t('pairings.moreUnassigned', {count: hiddenCount})}
            icon="search"
            variant="tonal"
            size="small"
            onPress={selection.openPicker}
          />
        )}
      </View>
    </View>
  );
}
