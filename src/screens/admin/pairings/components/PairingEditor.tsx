import {View} from 'react-native';
import {IconLabel} from '../../../../components/IconLabel';
import {ScreenBody} from '../../../../components/layout/ScreenBody';
import type {RefreshHandler} from '../../../../components/layout/useRefreshControl';
import {MemberPicker} from '../../../../components/MemberPicker';
import type {Round} from '../../../../services/types';
import type {PlayerMap} from '../../../../utils/helpers/pairingDraft';
import {
  usePairHistory,
  usePostPairings,
  useSuggestGroups,
} from '../../../../utils/hooks/usePairings';
import {t} from '../../../../utils/i18n';
import {ShareTeeSheetButton} from '../ShareTeeSheetButton';
import {usePairingDraft} from '../usePairingDraft';
import {usePlayerSelection} from '../usePlayerSelection';
import {DraftNotices} from './DraftNotices';
import {DraftSummary} from './DraftSummary';
import {GroupList} from './GroupList';
import {PostButton} from './PostButton';
import {SelectionBar} from './SelectionBar';
import {StartIntervalField} from './StartIntervalField';
import {UnassignedPlayers} from './UnassignedPlayers';

interface PairingEditorProps {
  round: Round;
  players: PlayerMap;
  onRefresh: RefreshHandler;
}

export function PairingEditor({round, players, onRefresh}: PairingEditorProps) {
  const draftView = usePairingDraft(round, players);
  const selection = usePlayerSelection(draftView, players);
  const historyQuery = usePairHistory(round.id);
  const suggestMutation = useSuggestGroups(round.id);
  const postMutation = usePostPairings(round);
  const {draft, hasChanges, unassignedPlayers, updateDraft} = draftView;
  // The reply to either request replaces the draft, so an edit made meanwhile would be lost.
  const isBusy = suggestMutation.isPending || postMutation.isPending;

  function suggestGroups() {
    selection.clearSelection();
    suggestMutation.mutate(undefined, {
      onSuccess: ({groups}) =>
        updateDraft({
          groups: groups.map(group => group.memberIds),
          isSuggested: true,
        }),
    });
  }

  function renderFooter() {
    if (selection.selectedPlayer) {
      return (
        <SelectionBar player={selection.selectedPlayer} selection={selection} />
      );
    }
    if (!hasChanges && round.groups.length > 0) {
      return (
        <>
          <IconLabel
            icon="check"
            color="success"
            label={t('pairings.upToDate')}
            className="justify-center"
          />
          <ShareTeeSheetButton round={round} />
        </>
      );
    }
    return (
      <PostButton
        round={round}
        draftView={draftView}
        mutation={postMutation}
        isDisabled={suggestMutation.isPending}
      />
    );
  }

  const header = (
    <View className="gap-3 pb-3">
      <DraftSummary
        draft={draft}
        playerCount={players.size}
        history={historyQuery.data}
        isSuggesting={suggestMutation.isPending}
        onSuggest={suggestGroups}
      />
      <StartIntervalField
        value={draft.startInterval}
        onChange={startInterval => updateDraft({startInterval})}
      />
      {unassignedPlayers.length > 0 && (
        <UnassignedPlayers players={unassignedPlayers} selection={selection} />
      )}
      <DraftNotices round={round} draftView={draftView} />
    </View>
  );

  return (
    <ScreenBody footer={renderFooter()}>
      <View
        aria-busy={isBusy}
        className={`flex-1 ${isBusy ? 'pointer-events-none' : 'pointer-events-auto'}`}>
        <GroupList
          draftView={draftView}
          selection={selection}
          teeTime={round.teeTime}
          header={header}
          onRefresh={() => Promise.all([onRefresh(), historyQuery.refetch()])}
        />
      </View>
      {selection.isPickerOpen && (
        <MemberPicker
          title={t('pairings.choosePlayer')}
          membersQuery={{
            data: unassignedPlayers,
            error: null,
            refetch: onRefresh,
          }}
          onSelect={selection.pickPlayer}
          onClose={selection.closePicker}
        />
      )}
    </ScreenBody>
  );
}
