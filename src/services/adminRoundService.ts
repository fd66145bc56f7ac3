import {apiClient} from './apiClient';
import type {Round, RsvpResponse, Schemas} from './types';

export async function createRound(
  fields: Schemas['RoundInputRequest'],
): Promise<Round> {
  return (await apiClient.post('/admin/rounds', fields)).data;
}

export async function createRoundSeries(
  fields: Schemas['RoundSeriesRequest'],
): Promise<Round[]> {
  return (await apiClient.post('/admin/rounds/series', fields)).data;
}

export async function updateRound(
  roundId: string,
  changes: Schemas['PatchedRoundInputRequest'],
): Promise<Round> {
  return (await apiClient.patch(`/admin/rounds/${roundId}`, changes)).data;
}

export async function cancelRound(roundId: string): Promise<Round> {
  return (await apiClient.post(`/admin/rounds/${roundId}/cancel`)).data;
}

export async function fetchRoundRsvps(
  roundId: string,
): Promise<Schemas['MemberRsvp'][]> {
  return (await apiClient.get(`/admin/rounds/${roundId}/rsvps`)).data;
}

export async function saveMemberRsvp(
  roundId: string,
  memberId: string,
  response: RsvpResponse,
): Promise<Round> {
  const path = `/admin/rounds/${roundId}/rsvps/${memberId}`;
  return (await apiClient.put(path, {response})).data;
}
