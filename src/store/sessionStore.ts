import type {QueryClient} from '@tanstack/react-query';
import {create} from 'zustand';

export interface Session {
  token: string;
  queryClient: QueryClient;
  /** Removes the token, the cached replies and the displayed notifications from the phone. */
  eraseData: () => Promise<void>;
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
}));

export function endSession(): void {
  const {session} = useSessionStore.getState();
  useSessionStore.setState({session: null});
  session
    ?.eraseData()
    .catch(error => console.warn('Session data not erased', error));
}
