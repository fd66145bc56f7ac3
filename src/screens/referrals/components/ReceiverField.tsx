import {useMemo, useState} from 'react';
import {useController} from 'react-hook-form';
import {Avatar} from '../../../components/Avatar';
import {PickerField} from '../../../components/fields/PickerField';
import {MemberPicker} from '../../../components/MemberPicker';
import type {MemberSummary} from '../../../services/types';
import {getDisplayName} from '../../../utils/helpers/memberDisplay';
import {useDirectory} from '../../../utils/hooks/useDirectory';
import {useProfile} from '../../../utils/hooks/useProfile';
import {t} from '../../../utils/i18n';
import type {ReferralFormControl} from '../useReferralForm';

interface ReceiverFieldProps {
  control: ReferralFormControl;
  receiver: MemberSummary | undefined;
  onSelect: (member: MemberSummary) => void;
}

export function ReceiverField({
  control,
  receiver,
  onSelect,
}: ReceiverFieldProps) {
  const {field, fieldState} = useController({control, name: 'receiverId'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const myId = useProfile().id;
  const {data: entries, error, refetch} = useDirectory();
  const otherMembers = useMemo(
    () => entries?.filter(({id}) => id !== myId),
    [entries, myId],
  );

  function selectMember(member: MemberSummary) {
    setIsPickerOpen(false);
    field.onChange(member.id);
    onSelect(member);
  }

  return (
    <>
      <PickerField
        label={t('referralForm.receiver')}
        valueText={receiver && getDisplayName(receiver)}
        placeholder={t('referralForm.receiverPlaceholder')}
        leading={receiver && <Avatar member={receiver} size={32} />}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MemberPicker
          title={t('referralForm.pickerTitle')}
          membersQuery={{data: otherMembers, error, refetch}}
          onSelect={selectMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
