import {apiClient, TIMEOUT_MS} from './apiClient';
import type {Schemas} from './types';

export interface League {
  timeZone: string;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export async function fetchLeague(): Promise<League> {
  const sentAt = Date.now();
  const {data} = await apiClient.get<Schemas['League']>('/league');
  // The app was suspended before it handled the reply, so `serverTime` is outdated.
  if (Date.now() - sentAt > TIMEOUT_MS) {
    return fetchLeague();
  }
  return {
    timeZone: data.timeZone,
    clockOffsetMs: Date.parse(data.serverTime) - Date.now(),
  };
}
