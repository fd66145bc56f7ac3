import {useState} from 'react';
import type {Round} from '../../../../services/types';
import {suggestSchedule} from '../../../../utils/helpers/roundSchedule';
import {useCreateRounds} from '../../../../utils/hooks/useAdminRounds';
import {useLeagueClock} from '../../../../utils/hooks/useLeague';
import {t} from '../../../../utils/i18n';
import {showSuccessToast} from '../../../../utils/toasts';
import type {RoundFormValues} from '../../../../utils/validation/roundSchema';
import {RoundForm} from './RoundForm';

export function NewRoundForm({latestRound}: {latestRound: Round | null}) {
  const roundCreation = useCreateRounds();
  const clock = useLeagueClock();
  const [initialValues] = useState<RoundFormValues>(() => ({
    courseName: '',
    courseAddress: '',
    format: 'scramble',
    formatNote: '',
    notes: '',
    weekCount: 1,
    ...suggestSchedule(latestRound, clock),
  }));

  async function createRounds(values: RoundFormValues) {
    const rounds = await roundCreation.mutateAsync(values);
    showSuccessToast(t('roundForm.created', {count: rounds.length}));
  }

  return (
    <RoundForm isNew initialValues={initialValues} onSave={createRounds} />
  );
}
