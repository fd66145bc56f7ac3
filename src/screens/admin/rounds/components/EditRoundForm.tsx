import {useState} from 'react';
import type {Round} from '../../../../services/types';
import {pickChangedFields} from '../../../../utils/helpers/changedFields';
import {isPast} from '../../../../utils/helpers/leagueTime';
import {useUpdateRound} from '../../../../utils/hooks/useAdminRounds';
import {useLeagueClock} from '../../../../utils/hooks/useLeague';
import {t} from '../../../../utils/i18n';
import {showSuccessToast} from '../../../../utils/toasts';
import type {RoundFormValues} from '../../../../utils/validation/roundSchema';
import {RoundForm} from './RoundForm';

function getFormValues(round: Round): RoundFormValues {
  return {
    courseName: round.courseName,
    courseAddress: round.courseAddress,
    format: round.format,
    formatNote: round.formatNote,
    notes: round.notes,
    weekCount: 1,
    // The pickers' notation, so that an unchanged instant compares as equal.
    teeTime: new Date(round.teeTime).toISOString(),
    rsvpDeadline: new Date(round.rsvpDeadline).toISOString(),
  };
}

export function EditRoundForm({round}: {round: Round}) {
  const [initialValues] = useState(() => getFormValues(round));
  const roundUpdate = useUpdateRound(round.id);
  const clock = useLeagueClock();

  async function saveChanges(values: RoundFormValues) {
    await roundUpdate.mutateAsync(pickChangedFields(values, initialValues));
    showSuccessToast(t('roundForm.saved'));
  }

  return (
    <RoundForm
      isNew={false}
      initialValues={initialValues}
      notice={
        isPast(round.teeTime, clock.now) ? undefined : t('roundForm.notifyHint')
      }
      onSave={saveChanges}
    />
  );
}
