import {Button} from '../../../../components/Button';
import {Notice} from '../../../../components/Notice';
import {Sheet} from '../../../../components/Sheet';
import type {Round, RsvpResponse, Schemas} from '../../../../services/types';
import {getDisplayName} from '../../../../utils/helpers/memberDisplay';
import {findMemberGroup} from '../../../../utils/helpers/rounds';
import {useSetMemberRsvp} from '../../../../utils/hooks/useAdminRounds';
import {t} from '../../../../utils/i18n';
import {showErrorToast, showSuccessToast} from '../../../../utils/toasts';

interface MemberRsvpSheetProps {
  round: Round;
  rsvp: Schemas['MemberRsvp'];
  onClose: () => void;
}

export function MemberRsvpSheet({round, rsvp, onClose}: MemberRsvpSheetProps) {
  const rsvpUpdate = useSetMemberRsvp(round.id, rsvp.member.id);
  const pendingResponse = rsvpUpdate.isPending ? rsvpUpdate.variables : null;
  const name = getDisplayName(rsvp.member);
  const group = findMemberGroup(round, rsvp.member.id);

  function saveResponse(response: RsvpResponse) {
    // Only the callback is dropped if the sheet closes first, so a failure is still reported.
    rsvpUpdate
      .mutateAsync(response, {onSuccess: onClose})
      .then(
        () => showSuccessToast(t(`adminRounds.marked.${response}`, {name})),
        showErrorToast,
      );
  }

  return (
    <Sheet title={t('adminRounds.rsvpTitle', {name})} onClose={onClose}>
      {group && (
        <Notice
          tone="warning"
          icon="warning"
          message={t('adminRounds.leaveGroupWarning', {
            name,
            number: group.number,
          })}
        />
      )}
      {round.status === 'pairings_posted' && rsvp.response !== 'in' && (
        <Notice message={t('adminRounds.needsGroupHint')} />
      )}
      {rsvp.response !== 'in' && (
        <Button
          label={t('adminRounds.markIn')}
          icon="check"
          variant="accent"
          isLoading={pendingResponse === 'in'}
          isDisabled={pendingResponse === 'out'}
          onPress={() => saveResponse('in')}
        />
      )}
      {rsvp.response !== 'out' && (
        <Button
          label={t('adminRounds.markOut')}
          icon="close"
          variant={group ? 'danger' : 'primary'}
          isLoading={pendingResponse === 'out'}
          isDisabled={pendingResponse === 'in'}
          onPress={() => saveResponse('out')}
        />
      )}
      <Button label={t('common.notNow')} variant="tonal" onPress={onClose} />
    </Sheet>
  );
}
