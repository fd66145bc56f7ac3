import {
  queryOptions,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useState} from 'react';
import type {PickedPhoto} from '../../device/DeviceServices';
import {
  fetchProfile,
  removePhoto,
  updateProfile,
  uploadPhoto,
} from '../../services/profileService';
import type {Profile, ProfileChanges} from '../../services/types';
import {showErrorToast} from '../toasts';
import {invalidateResources} from './resources';

const PREFERENCE_MUTATION_KEY = ['preference'];
// Profile writes run one after another, so the latest reply is the latest state.
const PROFILE_SCOPE = {id: 'profile'};

export const profileQueryOptions = queryOptions({
  queryKey: ['profile'],
  queryFn: fetchProfile,
});

export function useProfileQuery() {
  return useQuery(profileQueryOptions);
}

/** For signed-in screens, which mount only after the profile has loaded. */
export function useProfile(): Profile {
  const {data} = useQuery({...profileQueryOptions, enabled: false});
  if (!data) {
    throw new Error('useProfile was called before the profile loaded.');
  }
  return data;
}

function useProfileMutationOptions() {
  const queryClient = useQueryClient();
  return {
    scope: PROFILE_SCOPE,
    async onSuccess(profile: Profile) {
      await queryClient.cancelQueries(profileQueryOptions);
      queryClient.setQueryData(profileQueryOptions.queryKey, profile);
      invalidateResources(queryClient, ['members']);
    },
  };
}

export function useUpdateProfile() {
  return useMutation({
    ...useProfileMutationOptions(),
    mutationFn: updateProfile,
  });
}

/** `preferences` includes unsaved changes, so a refused change rolls back by itself. */
export function usePreferences() {
  const profile = useProfile();
  const {mutate} = useMutation({
    ...useProfileMutationOptions(),
    mutationKey: PREFERENCE_MUTATION_KEY,
    mutationFn: updateProfile,
    onError: showErrorToast,
  });
  const pendingChanges = useMutationState({
    filters: {mutationKey: PREFERENCE_MUTATION_KEY, status: 'pending'},
    select: mutation => mutation.state.variables as ProfileChanges,
  });
  const preferences: Profile = Object.assign({}, profile, ...pendingChanges);
  return {preferences, savePreferences: mutate};
}

/** Uploads a photo, or removes it when given null. */
export function useSavePhoto() {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const {mutate, isPending} = useMutation({
    ...useProfileMutationOptions(),
    mutationFn: (photo: PickedPhoto | null) =>
      photo ? uploadPhoto(photo, setUploadedFraction) : removePhoto(),
    onError: showErrorToast,
    onSettled: () => setUploadedFraction(0),
  });
  return {savePhoto: mutate, isPending, uploadedFraction};
}
