import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {RowCard} from '../../components/Card';
import {MenuRow} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {
  isAttendanceDue,
  isPairingDue,
  listStartedRounds,
} from '../../utils/helpers/roundTasks';
import {useLeagueClock} from '../../utils/hooks/useLeague';
import {usePastRounds, useUpcomingRounds} from '../../utils/hooks/useRounds';
import {t} from '../../utils/i18n';

function renderDueBadge(task: 'toPost' | 'toSave', count: number) {
  return (
    count > 0 && (
      <Badge tone="warning" label={t(`adminMenu.${task}`, {count})} />
    )
  );
}

export function AdminMenu() {
  const navigation = useNavigation();
  const {now} = useLeagueClock();
  const upcomingRounds = useUpcomingRounds().data ?? [];
  const pastRounds = usePastRounds().data ?? [];
  const pairingDueCount = upcomingRounds.filter(round =>
    isPairingDue(round, now),
  ).length;
  const attendanceDueCount = listStartedRounds(
    upcomingRounds,
    pastRounds,
    now,
  ).filter(round => isAttendanceDue(round, now)).length;

  return (
    <>
      <SectionHeader title={t('adminMenu.title')} />
      <RowCard>
        <MenuRow
          icon="members"
          label={t('adminMenu.members')}
          onPress={() => navigation.navigate('AdminMembers')}
        />
        <MenuRow
          icon="calendar"
          label={t('adminMenu.rounds')}
          onPress={() => navigation.navigate('AdminRounds')}
        />
        <MenuRow
          icon="group"
          label={t('adminMenu.pairings')}
          accessory={renderDueBadge('toPost', pairingDueCount)}
          onPress={() => navigation.navigate('PairingRounds')}
        />
        <MenuRow
          icon="checklist"
          label={t('adminMenu.attendance')}
          accessory={renderDueBadge('toSave', attendanceDueCount)}
          onPress={() => navigation.navigate('AttendanceRounds')}
        />
      </RowCard>
    </>
  );
}
