import {create} from 'zustand';
import type {PairingDraft} from '../utils/helpers/pairingDraft';
import {useSessionStore} from './sessionStore';

interface PairingDraftState {
  draftsByRoundId: Record<string, PairingDraft | undefined>;
}

export const usePairingDraftStore = create<PairingDraftState>(() => ({
  draftsByRoundId: {},
}));

export function storeDraft(
  roundId: string,
  draft: PairingDraft | undefined,
): void {
  usePairingDraftStore.setState(({draftsByRoundId}) => ({
    draftsByRoundId: {...draftsByRoundId, [roundId]: draft},
  }));
}

export function discardDraft(roundId: string): void {
  storeDraft(roundId, undefined);
}

useSessionStore.subscribe(({session}) => {
  if (!session) {
    usePairingDraftStore.setState(usePairingDraftStore.getInitialState());
  }
});
