import {v4 as createUuid} from 'uuid';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {installationStorage} from '../services/storage';

interface InstallationState {
  installationId: string | null;
  /** The member who dismissed the "Finish your profile" card on this phone. */
  profileHintDismissedBy: string | null;
}

export const useInstallationStore = create<InstallationState>()(
  persist(
    (): InstallationState => ({
      installationId: null,
      profileHintDismissedBy: null,
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => installationStorage),
      skipHydration: true,
    },
  ),
);

export function getInstallationId(): string {
  const installationId =
    useInstallationStore.getState().installationId ?? createUuid();
  useInstallationStore.setState({installationId});
  return installationId;
}
