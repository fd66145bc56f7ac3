import {RowCard} from '../../../../components/Card';
import type {IconName} from '../../../../components/Icon';
import type {Tone} from '../../../../components/tones';
import type {
  AdminMember,
  AdminMemberChanges,
} from '../../../../services/adminMemberService';
import {formatPhone} from '../../../../utils/helpers/phoneNumbers';
import {useUpdateMember} from '../../../../utils/hooks/useAdminMembers';
import {t} from '../../../../utils/i18n';
import {showErrorToast, showSuccessToast} from '../../../../utils/toasts';
import {ConfirmedActionRow} from '../../../../components/ConfirmedActionRow';

const ACTIONS = {
  grantAdmin: {icon: 'admin', tone: 'info', changes: {isAdmin: true}},
  revokeAdmin: {icon: 'admin', tone: 'warning', changes: {isAdmin: false}},
  revokeOwnAdmin: {icon: 'admin', tone: 'warning', changes: {isAdmin: false}},
  deactivate: {
    icon: 'userRemove',
    tone: 'danger',
    changes: {status: 'inactive'},
  },
  deactivateSelf: {
    icon: 'userRemove',
    tone: 'danger',
    changes: {status: 'inactive'},
  },
  reactivate: {icon: 'userAdd', tone: 'success', changes: {status: 'active'}},
} satisfies Record<
  string,
  {icon: IconName; tone: Tone; changes: AdminMemberChanges}
>;

type ActionName = keyof typeof ACTIONS;

function listActionNames(member: AdminMember, isSelf: boolean): ActionName[] {
  if (isSelf) {
    return ['revokeOwnAdmin', 'deactivateSelf'];
  }
  if (member.status === 'inactive') {
    return member.isAdmin ? ['revokeAdmin', 'reactivate'] : ['reactivate'];
  }
  return [member.isAdmin ? 'revokeAdmin' : 'grantAdmin', 'deactivate'];
}

interface AccessRowProps {
  member: AdminMember;
  actionName: ActionName;
}

function AccessRow({member, actionName}: AccessRowProps) {
  const {mutateAsync, isPending} = useUpdateMember(member.id);
  const {icon, tone, changes} = ACTIONS[actionName];
  const name = member.name || formatPhone(member.phone);
  const textKey = `memberForm.actions.${actionName}` as const;

  function applyChanges() {
    mutateAsync(changes).then(
      () => showSuccessToast(t(`${textKey}.done`, {name})),
      showErrorToast,
    );
  }

  return (
    <ConfirmedActionRow
      icon={icon}
      tone={tone}
      label={t(`${textKey}.label`)}
      title={t(`${textKey}.title`, {name})}
      message={t(`${textKey}.message`)}
      isPending={isPending}
      onConfirm={applyChanges}
    />
  );
}

interface MemberAccessCardProps {
  member: AdminMember;
  isSelf: boolean;
}

/** These actions apply at once, and leave the form's unsaved fields as they are. */
export function MemberAccessCard({member, isSelf}: MemberAccessCardProps) {
  return (
    <RowCard>
      {listActionNames(member, isSelf).map(actionName => (
        <AccessRow key={actionName} member={member} actionName={actionName} />
      ))}
    </RowCard>
  );
}
