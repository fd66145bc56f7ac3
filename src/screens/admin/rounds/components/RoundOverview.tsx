import {useNavigation} from '@react-navigation/native';
import {RowCard} from '../../../../components/Card';
import {MenuRow} from '../../../../components/Row';
import type {Round} from '../../../../services/types';
import {formatDay, isPast} from '../../../../utils/helpers/leagueTime';
import {isUnplayed} from '../../../../utils/helpers/rounds';
import {acceptsAttendance} from '../../../../utils/helpers/roundTasks';
import {useCancelRound} from '../../../../utils/hooks/useAdminRounds';
import {useLeagueClock} from '../../../../utils/hooks/useLeague';
import {t} from '../../../../utils/i18n';
import {showErrorToast, showSuccessToast} from '../../../../utils/toasts';
import {describeDeadline} from '../../../rounds/roundText';
import {ConfirmedActionRow} from '../../../../components/ConfirmedActionRow';
import {AdminRoundCard} from './AdminRoundCard';

function CancelRoundRow({round}: {round: Round}) {
  const {mutateAsync, isPending} = useCancelRound(round.id);
  const clock = useLeagueClock();
  const sentences = [
    t('adminRounds.cancelMessage', {
      course: round.courseName,
      day: formatDay(round.date, clock),
    }),
    round.inCount > 0 &&
      !isPast(round.teeTime, clock.now) &&
      t('adminRounds.playersNotified', {count: round.inCount}),
  ];

  function cancelRound() {
    mutateAsync().then(
      () => showSuccessToast(t('adminRounds.cancelled')),
      showErrorToast,
    );
  }

  return (
    <ConfirmedActionRow
      icon="calendarDenied"
      tone="danger"
      label={t('adminRounds.cancel')}
      title={t('adminRounds.cancelTitle')}
      message={sentences.filter(Boolean).join(' ')}
      cancelLabel={t('adminRounds.keep')}
      isPending={isPending}
      onConfirm={cancelRound}
    />
  );
}

/** The round's summary, and the actions that its status allows. */
export function RoundOverview({round}: {round: Round}) {
  const navigation = useNavigation();
  const clock = useLeagueClock(round.rsvpDeadline);
  const params = {roundId: round.id};
  return (
    <>
      <AdminRoundCard
        round={round}
        detail={isUnplayed(round) ? describeDeadline(round, clock) : undefined}
        onPress={() => navigation.navigate('RoundDetail', params)}
      />
      {round.status !== 'cancelled' && (
        <RowCard>
          <MenuRow
            icon="edit"
            label={t('roundForm.editTitle')}
            onPress={() => navigation.navigate('AdminRoundForm', params)}
          />
          {isUnplayed(round) && (
            <MenuRow
              icon="group"
              label={t('adminRounds.pairings')}
              onPress={() => navigation.navigate('Pairings', params)}
            />
          )}
          {acceptsAttendance(round, clock.now) && (
            <MenuRow
              icon="checklist"
              label={t('adminRounds.attendance')}
              onPress={() => navigation.navigate('Attendance', params)}
            />
          )}
          {isUnplayed(round) && <CancelRoundRow round={round} />}
        </RowCard>
      )}
    </>
  );
}
