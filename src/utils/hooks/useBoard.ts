import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchBoard,
  type BoardMetric,
  type BoardPeriod,
  type RankingRow,
} from '../../services/boardService';

export const BOARD_METRICS: BoardMetric[] = ['referrals', 'rounds'];
export const BOARD_PERIODS: BoardPeriod[] = ['season', 'all'];

export function getBoardQueryOptions(metric: BoardMetric, period: BoardPeriod) {
  return queryOptions({
    queryKey: ['board', metric, period],
    queryFn: () => fetchBoard(metric, period),
  });
}

export function useBoard(
  metric: BoardMetric,
  period: BoardPeriod,
): UseQueryResult<RankingRow[]> {
  return useQuery(getBoardQueryOptions(metric, period));
}
