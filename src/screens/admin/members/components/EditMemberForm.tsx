import {useState} from 'react';
import {RowCard} from '../../../../components/Card';
import {SectionHeader} from '../../../../components/SectionHeader';
import type {AdminMember} from '../../../../services/adminMemberService';
import {pickChangedFields} from '../../../../utils/helpers/changedFields';
import {formatRelativeInstant} from '../../../../utils/helpers/leagueTime';
import {useUpdateMember} from '../../../../utils/hooks/useAdminMembers';
import {useLeagueClock} from '../../../../utils/hooks/useLeague';
import {useProfile} from '../../../../utils/hooks/useProfile';
import {t} from '../../../../utils/i18n';
import {showSuccessToast} from '../../../../utils/toasts';
import type {MemberFormValues} from '../../../../utils/validation/memberSchema';
import {AdminMemberRow} from './AdminMemberRow';
import {MemberAccessCard} from './MemberAccessCard';
import {MemberForm} from './MemberForm';

export function EditMemberForm({member}: {member: AdminMember}) {
  const {phone, name, industry, smsGatewayDomain, lastSignInAt} = member;
  // Only edits to these are sent, so a change that the member makes meanwhile is not overwritten.
  const [initialValues] = useState({phone, name, industry, smsGatewayDomain});
  const memberUpdate = useUpdateMember(member.id);
  const isSelf = useProfile().id === member.id;
  const clock = useLeagueClock();
  const mayBeSignedIn = member.status === 'active' && lastSignInAt !== null;

  async function saveChanges(values: MemberFormValues) {
    await memberUpdate.mutateAsync(pickChangedFields(values, initialValues));
    showSuccessToast(t('memberForm.saved'));
  }

  const signInStatus = lastSignInAt
    ? t('memberForm.lastSignIn', {
        time: formatRelativeInstant(lastSignInAt, clock),
      })
    : undefined;
  return (
    <MemberForm
      initialValues={initialValues}
      submitLabel={t('common.saveChanges')}
      onSave={saveChanges}
      signOutWarning={
        mayBeSignedIn
          ? t(`memberForm.signOutWarning.${isSelf ? 'self' : 'other'}`)
          : undefined
      }
      header={
        <RowCard>
          <AdminMemberRow member={member} subtitle={signInStatus} />
        </RowCard>
      }>
      <SectionHeader title={t('memberForm.access')} />
      <MemberAccessCard member={member} isSelf={isSelf} />
    </MemberForm>
  );
}
