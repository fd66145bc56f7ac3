import type {PickedPhoto} from '../device/DeviceServices';
import {apiClient} from './apiClient';
import type {Profile, ProfileChanges} from './types';

export async function fetchProfile(): Promise<Profile> {
  return (await apiClient.get('/me')).data;
}

export async function updateProfile(changes: ProfileChanges): Promise<Profile> {
  return (await apiClient.patch('/me', changes)).data;
}

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export async function uploadPhoto(
  photo: PickedPhoto,
  onProgress: (fraction: number) => void,
): Promise<Profile> {
  const response = await apiClient.postForm(
    '/me/photo',
    {photo: photo.file},
    {onUploadProgress: event => onProgress(event.progress ?? 0)},
  );
  return response.data;
}

export async function removePhoto(): Promise<Profile> {
  return (await apiClient.delete('/me/photo')).data;
}

export async function registerDevice(deviceToken: string): Promise<void> {
  await apiClient.put('/me/device', {deviceToken});
}

export async function unregisterDevice(): Promise<void> {
  await apiClient.delete('/me/device');
}
