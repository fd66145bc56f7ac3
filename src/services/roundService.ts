import {apiClient} from './apiClient';
import type {Round, RsvpResponse, Schemas} from './types';

export async function fetchUpcomingRounds(): Promise<Round[]> {
  return (await apiClient.get('/rounds')).data;
}

/** `pageUrl` is the previous page's `next`, or null for the first page. */
export async function fetchPastRounds(
  pageUrl: string | null,
): Promise<Schemas['RoundPage']> {
  return (await apiClient.get(pageUrl ?? '/rounds/past')).data;
}

export async function fetchRound(roundId: string): Promise<Round> {
  return (await apiClient.get(`/rounds/${roundId}`)).data;
}

export async function saveRsvp(
  roundId: string,
  response: RsvpResponse,
): Promise<Round> {
  return (await apiClient.put(`/rounds/${roundId}/rsvp`, {response})).data;
}
