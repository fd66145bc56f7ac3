import {Pressable, View} from 'react-native';
import {Icon} from '../../../../components/Icon';
import {MemberLabel} from '../../../../components/Row';
import type {MemberSummary} from '../../../../services/types';
import {
  describeCompany,
  getDisplayName,
} from '../../../../utils/helpers/memberDisplay';
import {t} from '../../../../utils/i18n';

interface AttendanceRowProps {
  member: MemberSummary;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

export function AttendanceRow({
  member,
  isChecked,
  isDisabled,
  onChange,
}: AttendanceRowProps) {
  const subtitle =
    member.status === 'inactive'
      ? t('attendance.formerMember')
      : describeCompany(member);
  return (
    <Pressable
      role="checkbox"
      aria-label={`${getDisplayName(member)}, ${subtitle}`}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3 py-2.5 active:opacity-60">
      <MemberLabel member={member} subtitle={subtitle} />
      {isChecked ? (
        <Icon
          name="checklist"
          size={28}
          variant="Bold"
          color={isDisabled ? 'switch-off' : 'link'}
        />
      ) : (
        <View className="m-0.5 h-6 w-6 rounded-[7px] border-[1.5px] border-switch-off" />
      )}
    </Pressable>
  );
}
