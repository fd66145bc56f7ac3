import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {RowCard} from '../../../../components/Card';
import {CardGap} from '../../../../components/layout/CardGap';
import {ScreenBody} from '../../../../components/layout/ScreenBody';
import {ScreenList} from '../../../../components/layout/ScreenList';
import type {RefreshHandler} from '../../../../components/layout/useRefreshControl';
import {LeaveGuard} from '../../../../components/LeaveGuard';
import {MemberPicker} from '../../../../components/MemberPicker';
import {Notice} from '../../../../components/Notice';
import {SectionHeader} from '../../../../components/SectionHeader';
import {useDevice} from '../../../../device/DeviceContext';
import type {MemberSummary, Round, Schemas} from '../../../../services/types';
import {
  applyAttendanceEdits,
  buildAttendanceSections,
  hasAttendanceChanges,
  isAttendanceLocked,
  type AttendanceEdits,
  type AttendanceSection,
} from '../../../../utils/helpers/attendanceSheet';
import {useSaveAttendance} from '../../../../utils/hooks/useAttendance';
import {t} from '../../../../utils/i18n';
import {AttendanceRow} from './AttendanceRow';
import {SaveAttendanceButton} from './SaveAttendanceButton';

interface AttendanceChecklistProps {
  round: Round;
  rsvps: Schemas['MemberRsvp'][];
  savedIds: string[];
  onRefresh: RefreshHandler;
}

export function AttendanceChecklist({
  round,
  rsvps,
  savedIds,
  onRefresh,
}: AttendanceChecklistProps) {
  const {haptics} = useDevice();
  const [edits, setEdits] = useState<AttendanceEdits>({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveMutation = useSaveAttendance(round.id);
  const playedIds = applyAttendanceEdits(savedIds, edits);
  const sections = buildAttendanceSections(round, rsvps, [
    ...savedIds,
    ...Object.keys(edits),
  ]);
  const checkedRowCount = sections
    .flatMap(section => section.members)
    .filter(member => playedIds.has(member.id)).length;
  // The API has no summary for a deactivated member who played outside a group.
  const unlistedCount = playedIds.size - checkedRowCount;

  function setPlayed({id}: MemberSummary, hasPlayed: boolean) {
    haptics.playLightImpact();
    setEdits(previousEdits => ({...previousEdits, [id]: hasPlayed}));
  }

  function addPlayer(member: MemberSummary) {
    setPlayed(member, true);
    setIsPickerOpen(false);
  }

  function renderSection({groupNumber, members}: AttendanceSection) {
    return (
      <View className="gap-3">
        <SectionHeader
          title={
            groupNumber === null
              ? t('attendance.ungrouped')
              : t('groups.number', {number: groupNumber})
          }
        />
        <RowCard>
          {members.map(member => (
            <AttendanceRow
              key={member.id}
              member={member}
              isChecked={playedIds.has(member.id)}
              isDisabled={
                saveMutation.isPending ||
                isAttendanceLocked(member, round, savedIds)
              }
              onChange={hasPlayed => setPlayed(member, hasPlayed)}
            />
          ))}
        </RowCard>
      </View>
    );
  }

  const header =
    round.status === 'completed' ? (
      <View className="pb-2">
        <Notice
          tone="success"
          icon="check"
          message={t('attendance.savedNotice')}
        />
      </View>
    ) : null;

  const listFooter = (
    <View className="mt-3 gap-3">
      {sections.length === 0 && (
        <Notice message={t('attendance.noPlayersNotice')} />
      )}
      {unlistedCount > 0 && (
        <Notice
          tone="neutral"
          message={t('attendance.unlistedCount', {count: unlistedCount})}
        />
      )}
      <Button
        label={t('attendance.addPlayer')}
        icon="userAdd"
        variant="outline"
        isDisabled={saveMutation.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
    </View>
  );

  return (
    <ScreenBody
      footer={
        <SaveAttendanceButton
          playedCount={playedIds.size}
          isSaving={saveMutation.isPending}
          onSave={() => saveMutation.mutate([...playedIds])}
        />
      }>
      <ScreenList
        data={sections}
        keyExtractor={section => String(section.groupNumber)}
        renderItem={({item}) => renderSection(item)}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={header}
        ListFooterComponent={listFooter}
        onRefresh={onRefresh}
      />
      {isPickerOpen && (
        <MemberPicker
          title={t('attendance.pickerTitle')}
          membersQuery={{
            data: rsvps
              .map(rsvp => rsvp.member)
              .filter(member => !playedIds.has(member.id)),
            error: null,
            refetch: onRefresh,
          }}
          onSelect={addPlayer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <LeaveGuard
        hasChanges={hasAttendanceChanges(savedIds, edits)}
        isSaved={saveMutation.isSuccess}
      />
    </ScreenBody>
  );
}
