import {useState} from 'react';
import {MAX_GROUP_SIZE} from '../../../constants/limits';
import {useDevice} from '../../../device/DeviceContext';
import type {MemberSummary} from '../../../services/types';
import type {PlayerMap} from '../../../utils/helpers/pairingDraft';
import {
  assignPlayer,
  findGroupIndex,
  swapPlayers,
  unassignPlayer,
  type GroupedIds,
} from '../../../utils/helpers/pairingGroups';
import {t} from '../../../utils/i18n';
import {showErrorToast} from '../../../utils/toasts';
import type {PairingDraftView} from './usePairingDraft';

/** What the picker's result is for: a group index to assign it to, or the selection. */
type PickerTarget = number | 'selection';

/** Turns taps on players and groups into edits of the draft. */
export function usePlayerSelection(
  {draft, unassignedPlayers, updateDraft}: PairingDraftView,
  players: PlayerMap,
) {
  const {haptics} = useDevice();
  const [selectedId, setSelectedId] = useState<string>();
  const [pickerTarget, setPickerTarget] = useState<PickerTarget>();
  const {groups} = draft;
  const selectedPlayer = selectedId ? players.get(selectedId) : undefined;
  const selectedGroupIndex = selectedPlayer
    ? findGroupIndex(groups, selectedPlayer.id)
    : -1;

  function clearSelection() {
    setSelectedId(undefined);
  }

  function applyEdit(editedGroups: GroupedIds) {
    haptics.playLightImpact();
    updateDraft({groups: editedGroups, isSuggested: false});
    clearSelection();
  }

  function pressPlayer({id}: MemberSummary) {
    if (id === selectedId) {
      clearSelection();
    } else if (
      selectedPlayer &&
      findGroupIndex(groups, id) !== selectedGroupIndex
    ) {
      applyEdit(swapPlayers(groups, selectedPlayer.id, id));
    } else {
      setSelectedId(id);
    }
  }

  /** Without a `player`, opens the picker. A `groupIndex` of `groups.length` is a new group. */
  function addToGroup(groupIndex: number, player = selectedPlayer) {
    const memberIds = groups[groupIndex] ?? [];
    if (player && memberIds.includes(player.id)) {
      clearSelection();
    } else if (memberIds.length >= MAX_GROUP_SIZE) {
      showErrorToast(t('pairings.groupFull', {maxSize: MAX_GROUP_SIZE}));
    } else if (player) {
      applyEdit(assignPlayer(groups, player.id, groupIndex));
    } else if (unassignedPlayers.length > 0) {
      setPickerTarget(groupIndex);
    } else {
      showErrorToast(t('pairings.selectPlayerFirst'));
    }
  }

  function pickPlayer(player: MemberSummary) {
    setPickerTarget(undefined);
    if (typeof pickerTarget === 'number') {
      addToGroup(Math.min(pickerTarget, groups.length), player);
    } else {
      pressPlayer(player);
    }
  }

  return {
    selectedPlayer,
    selectedGroupIndex,
    clearSelection,
    pressPlayer,
    addToGroup,
    addToNewGroup: () => addToGroup(groups.length),
    removeFromGroup: ({id}: MemberSummary) =>
      applyEdit(unassignPlayer(groups, id)),
    isPickerOpen: pickerTarget !== undefined,
    openPicker: () => setPickerTarget('selection'),
    closePicker: () => setPickerTarget(undefined),
    pickPlayer,
  };
}

export type PlayerSelection = ReturnType<typeof usePlayerSelection>;
