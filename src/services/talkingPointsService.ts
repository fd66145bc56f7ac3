import {apiClient} from './apiClient';
import type {Schemas} from './types';

export type TalkingPoints = Schemas['TalkingPoints'];

export async function fetchTalkingPoints(
  roundId: string,
  request: {regenerate: boolean},
): Promise<TalkingPoints> {
  return (await apiClient.post(`/rounds/${roundId}/talking-points`, request))
    .data;
}
