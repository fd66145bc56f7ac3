import type {ReactElement} from 'react';
import {Button} from '../../../../components/Button';
import {CardGap} from '../../../../components/layout/CardGap';
import {ScreenList} from '../../../../components/layout/ScreenList';
import type {RefreshHandler} from '../../../../components/layout/useRefreshControl';
import {t} from '../../../../utils/i18n';
import type {PairingDraftView} from '../usePairingDraft';
import type {PlayerSelection} from '../usePlayerSelection';
import {GroupCard} from './GroupCard';
import type {SlotMode} from './OpenSlot';

interface GroupListProps {
  draftView: PairingDraftView;
  selection: PlayerSelection;
  teeTime: string;
  header: ReactElement;
  onRefresh: RefreshHandler;
}

export function GroupList({
  draftView: {groups, unassignedPlayers},
  selection,
  teeTime,
  header,
  onRefresh,
}: GroupListProps) {
  const {selectedPlayer, selectedGroupIndex} = selection;
  const canPickPlayer = !selectedPlayer && unassignedPlayers.length > 0;

  function getSlotMode(groupIndex: number): SlotMode {
    if (selectedPlayer && groupIndex !== selectedGroupIndex) {
      return 'target';
    }
    return canPickPlayer ? 'picker' : 'idle';
  }

  return (
    <ScreenList
      data={groups}
      keyExtractor={group => String(group.number)}
      renderItem={({item, index}) => (
        <GroupCard
          group={item}
          teeTime={teeTime}
          slotMode={getSlotMode(index)}
          selectedId={selectedPlayer?.id}
          onPress={() => selection.addToGroup(index)}
          onPressPlayer={selection.pressPlayer}
        />
      )}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListFooterComponent={
        canPickPlayer ? (
          <Button
            label={t('pairings.newGroup')}
            icon="add"
            variant="outline"
            className="mt-3"
            onPress={selection.addToNewGroup}
          />
        ) : null
      }
      onRefresh={onRefresh}
    />
  );
}
