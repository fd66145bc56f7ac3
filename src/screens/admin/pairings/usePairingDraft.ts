import type {Group, MemberSummary, Round} from '../../../services/types';
import {
  storeDraft,
  usePairingDraftStore,
} from '../../../store/pairingDraftStore';
import {
  buildGroups,
  hasUnpostedChanges,
  listUnassignedPlayers,
  resolveDraft,
  type PairingDraft,
  type PlayerMap,
} from '../../../utils/helpers/pairingDraft';

export interface PairingDraftView {
  draft: PairingDraft;
  hasChanges: boolean;
  /** The posted groups, with their numbers and times, until the first edit. */
  groups: Group[];
  unassignedPlayers: MemberSummary[];
  updateDraft: (changes: Partial<PairingDraft>) => void;
}

export function usePairingDraft(
  round: Round,
  players: PlayerMap,
): PairingDraftView {
  const storedDraft = usePairingDraftStore(
    state => state.draftsByRoundId[round.id],
  );
  const draft = resolveDraft(storedDraft, round, players);
  const hasChanges = hasUnpostedChanges(draft, round);

  function updateDraft(changes: Partial<PairingDraft>) {
    const updatedDraft = {...draft, ...changes};
    storeDraft(
      round.id,
      hasUnpostedChanges(updatedDraft, round) ? updatedDraft : undefined,
    );
  }

  return {
    draft,
    hasChanges,
    groups: hasChanges
      ? buildGroups(draft, round.teeTime, players)
      : round.groups,
    unassignedPlayers: listUnassignedPlayers(draft, players),
    updateDraft,
  };
}
