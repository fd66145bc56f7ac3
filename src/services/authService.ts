import {apiClient} from './apiClient';
import type {Schemas} from './types';

export async function requestCode(phone: string): Promise<void> {
  await apiClient.post('/auth/code', {phone});
}

export async function verifyCode(
  request: Schemas['VerifyCodeRequest'],
): Promise<Schemas['Session']> {
  return (await apiClient.post('/auth/verify', request)).data;
}

export async function revokeToken(): Promise<void> {
  await apiClient.post('/auth/sign-out');
}
