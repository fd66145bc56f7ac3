import {useMutation} from '@tanstack/react-query';
import {useDevice} from '../../device/DeviceContext';
import {requestCode, revokeToken, verifyCode} from '../../services/authService';
import {storeSession} from '../../services/session';
import {endSession, useSessionStore} from '../../store/sessionStore';
import {profileQueryOptions} from './useProfile';

export function useRequestCode() {
  return useMutation({mutationFn: requestCode, gcTime: 0});
}

export function useSignIn(phone: string) {
  const device = useDevice();
  return useMutation({
    async mutationFn(code: string) {
      const {token, member} = await verifyCode({phone, code});
      const session = await storeSession(device, token, member.id);
      session.queryClient.setQueryData(profileQueryOptions.queryKey, member);
      useSessionStore.setState({session});
    },
    gcTime: 0,
  });
}

/** Signs out at once, offline too: the phone's only copy of the token is erased either way. */
export function signOut(): void {
  revokeToken().catch(() => console.warn('Token not revoked on the server'));
  endSession();
}
