import {EmptyState} from '../../../components/EmptyState';
import {StackScreen} from '../../../components/layout/StackScreen';
import {QueryContent} from '../../../components/QueryContent';
import type {StackScreenProps} from '../../../navigation/types';
import {
  useAddMember,
  useAdminMembers,
} from '../../../utils/hooks/useAdminMembers';
import {t} from '../../../utils/i18n';
import {showSuccessToast} from '../../../utils/toasts';
import type {MemberFormValues} from '../../../utils/validation/memberSchema';
import {FormSkeleton} from '../FormSkeleton';
import {EditMemberForm} from './components/EditMemberForm';
import {MemberForm} from './components/MemberForm';

const BLANK_VALUES: MemberFormValues = {
  phone: '',
  name: '',
  industry: 'other',
  smsGatewayDomain: '',
};

function NewMemberScreen() {
  const memberAddition = useAddMember();

  async function addMember(values: MemberFormValues) {
    await memberAddition.mutateAsync(values);
    showSuccessToast(t('memberForm.added'));
  }

  return (
    <StackScreen title={t('memberForm.addTitle')}>
      <MemberForm
        initialValues={BLANK_VALUES}
        submitLabel={t('memberForm.submit')}
        onSave={addMember}
      />
    </StackScreen>
  );
}

function EditMemberScreen({memberId}: {memberId: string}) {
  const membersQuery = useAdminMembers();
  const member = membersQuery.data?.find(({id}) => id === memberId);
  return (
    <StackScreen title={t('memberForm.editTitle')}>
      <QueryContent
        query={membersQuery}
        skeleton={<FormSkeleton fieldCount={4} />}
        errorTitle={t('memberSearch.errorTitle')}>
        {() =>
          member ? (
            <EditMemberForm member={member} />
          ) : (
            <EmptyState
              icon="search"
              tone="neutral"
              title={t('memberForm.missingTitle')}
              message={t('memberForm.missingMessage')}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

export function AdminMemberFormScreen({
  route,
}: StackScreenProps<'AdminMemberForm'>) {
  const {memberId} = route.params;
  return memberId ? (
    <EditMemberScreen memberId={memberId} />
  ) : (
    <NewMemberScreen />
  );
}
