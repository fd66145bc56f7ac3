import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {fetchLeague, type League} from '../../services/leagueService';
import type {LeagueClock} from '../helpers/leagueTime';
import {useIsForeground} from './useIsForeground';

const MINUTE_MS = 60_000;

export const leagueQueryOptions = queryOptions({
  queryKey: ['league'],
  queryFn: fetchLeague,
});

export function useLeagueQuery(): UseQueryResult<League> {
  return useQuery(leagueQueryOptions);
}

/** For signed-in screens, which mount only after the league has loaded. */
export function useLeague(): League {
  const {data} = useQuery({...leagueQueryOptions, enabled: false});
  if (!data) {
    throw new Error('useLeague was called before the league loaded.');
  }
  return data;
}

/** The server's time. It rerenders the caller each minute, and at the ISO instant `deadline`. */
export function useLeagueClock(deadline?: string): LeagueClock {
  const {timeZone, clockOffsetMs} = useLeague();
  const isForeground = useIsForeground();
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    const nowMs = Date.now() + clockOffsetMs;
    const untilDeadlineMs = deadline ? Date.parse(deadline) - nowMs : 0;
    const delayMs = Math.min(
      MINUTE_MS - (nowMs % MINUTE_MS),
      untilDeadlineMs > 0 ? untilDeadlineMs : Infinity,
    );
    const timer = setTimeout(() => setTickCount(tickCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [clockOffsetMs, deadline, isForeground, tickCount]);

  return {now: new Date(Date.now() + clockOffsetMs), timeZone};
}
