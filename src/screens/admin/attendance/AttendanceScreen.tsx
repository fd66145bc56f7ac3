import {
  EmptyState,
  type IllustratedMessageProps,
} from '../../../components/EmptyState';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import {RowListSkeleton, Skeleton} from '../../../components/Skeleton';
import {MAX_GROUP_SIZE} from '../../../constants/limits';
import type {StackScreenProps} from '../../../navigation/types';
import type {Round} from '../../../services/types';
import {combineQueries} from '../../../utils/helpers/combineQueries';
import {
  formatRelativeInstant,
  type LeagueClock,
} from '../../../utils/helpers/leagueTime';
import {acceptsAttendance} from '../../../utils/helpers/roundTasks';
import {useRoundRsvps} from '../../../utils/hooks/useAdminRounds';
import {useAttendance} from '../../../utils/hooks/useAttendance';
import {useLeagueClock} from '../../../utils/hooks/useLeague';
import {useRound} from '../../../utils/hooks/useRounds';
import {t} from '../../../utils/i18n';
import {appendRoundDate} from '../../../utils/helpers/roundTitle';
import {AttendanceChecklist} from './components/AttendanceChecklist';

function SectionSkeleton() {
  return (
    <>
      <Skeleton className="mx-1 mt-2.5 h-4 w-20 rounded-full" />
      <RowListSkeleton rowCount={MAX_GROUP_SIZE} />
    </>
  );
}

function describeUnavailability(
  round: Round,
  clock: LeagueClock,
): IllustratedMessageProps {
  if (round.status === 'cancelled') {
    return {
      icon: 'calendarDenied',
      tone: 'danger',
      title: t('pairings.cancelledTitle'),
      message: t('attendance.cancelledMessage'),
    };
  }
  return {
    icon: 'clock',
    title: t('attendance.notStartedTitle'),
    message: t('attendance.notStartedMessage', {
      time: formatRelativeInstant(round.teeTime, clock),
    }),
  };
}

export function AttendanceScreen({route}: StackScreenProps<'Attendance'>) {
  const {roundId} = route.params;
  const roundQuery = useRound(roundId);
  const clock = useLeagueClock(roundQuery.data?.teeTime);
  const playersQuery = combineQueries(
    useRoundRsvps(roundId),
    useAttendance(roundId),
  );
  const query = combineQueries(roundQuery, playersQuery);
  return (
    <StackScreen
      title={appendRoundDate(t('attendance.title'), roundQuery.data)}>
      <QueryContent
        query={query}
        skeleton={
          <>
            <SectionSkeleton />
            <SectionSkeleton />
          </>
        }
        errorTitle={t('attendance.errorTitle')}>
        {([round, [rsvps, attendance]]) =>
          acceptsAttendance(round, clock.now) ? (
            <AttendanceChecklist
              round={round}
              rsvps={rsvps}
              savedIds={attendance.playedMemberIds}
              onRefresh={query.refetch}
            />
          ) : (
            <ScreenScrollView onRefresh={query.refetch}>
              <EmptyState {...describeUnavailability(round, clock)} />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
