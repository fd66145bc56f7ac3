import {apiClient} from './apiClient';
import type {Schemas} from './types';

export interface League {
  timeZone: string;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export async function fetchLeague(): Promise<League> {
  const {data} = await apiClient.get<Schemas['League']>('/league');
  return {
    timeZone: data.timeZone,
    clockOffsetMs: Date.parse(data.serverTime) - Date.now(),
  };
}
