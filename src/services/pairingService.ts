import {apiClient} from './apiClient';
import type {Round, Schemas} from './types';

export async function fetchPairHistory(
  roundId: string,
): Promise<Schemas['PairHistory'][]> {
  return (await apiClient.get(`/admin/rounds/${roundId}/pairings/history`))
    .data;
}

export async function fetchSuggestion(
  roundId: string,
): Promise<Schemas['Suggestion']> {
  return (await apiClient.post(`/admin/rounds/${roundId}/pairings/suggest`, {}))
    .data;
}

export async function postPairings(
  roundId: string,
  pairings: Schemas['PairingsRequest'],
): Promise<Round> {
  return (await apiClient.put(`/admin/rounds/${roundId}/pairings`, pairings))
    .data;
}
