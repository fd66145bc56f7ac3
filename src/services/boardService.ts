import {apiClient} from './apiClient';
import type {operations} from './schema';
import type {Schemas} from './types';

type BoardQuery = NonNullable<operations['boardList']['parameters']['query']>;

export type BoardMetric = NonNullable<BoardQuery['metric']>;
export type BoardPeriod = NonNullable<BoardQuery['period']>;
export type RankingRow = Schemas['RankingRow'];

export async function fetchBoard(
  metric: BoardMetric,
  period: BoardPeriod,
): Promise<RankingRow[]> {
  return (await apiClient.get('/board', {params: {metric, period}})).data;
}
