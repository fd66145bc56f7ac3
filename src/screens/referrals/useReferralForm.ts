import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import type {StackParamList} from '../../navigation/types';
import {toApiError} from '../../services/ApiError';
import type {Referral} from '../../services/types';
import {groupThousands} from '../../utils/helpers/dollars';
import {getLeagueDate} from '../../utils/helpers/leagueTime';
import {getFirstName} from '../../utils/helpers/memberDisplay';
import {useFormSubmit} from '../../utils/hooks/useFormSubmit';
import {useLeagueClock} from '../../utils/hooks/useLeague';
import {useSaveReferral} from '../../utils/hooks/useReferrals';
import {t} from '../../utils/i18n';
import {showErrorToast, showSuccessToast} from '../../utils/toasts';
import {
  createReferralSchema,
  type ReferralFormOutput,
  type ReferralFormValues,
} from '../../utils/validation/referralSchema';

/** The error codes after which no retry can succeed. */
const FINAL_ERROR_CODES = ['referral_answered', 'referral_not_found'];

export type ReferralFormControl = Control<
  ReferralFormValues,
  unknown,
  ReferralFormOutput
>;

function getFormValues(referral: Referral): ReferralFormValues {
  const {receiver, contactDescription, note, estValueUsd, referredOn} =
    referral;
  return {
    receiverId: receiver.id,
    contactDescription,
    note,
    estValueUsd: estValueUsd === null ? '' : groupThousands(estValueUsd),
    referredOn,
  };
}

export function useReferralForm({
  referral,
  receiverId = '',
}: StackParamList['ReferralForm']) {
  const {now, timeZone} = useLeagueClock();
  const today = getLeagueDate(now, timeZone);
  // One id per form, so a retry after a lost reply does not create a second referral.
  const [id] = useState(() => referral?.id ?? createUuid());
  const [finalErrorMessage, setFinalErrorMessage] = useState<string>();
  const {mutateAsync} = useSaveReferral(referral ? 'update' : 'create');
  const form = useForm({
    resolver: zodResolver(createReferralSchema(today)),
    defaultValues: referral
      ? getFormValues(referral)
      : {
          receiverId,
          contactDescription: '',
          note: '',
          estValueUsd: '',
          referredOn: today,
        },
  });

  async function saveValues(values: ReferralFormOutput) {
    const {receiver} = await mutateAsync({id, ...values});
    showSuccessToast(
      referral
        ? t('referralForm.updated')
        : t('referralForm.created', {name: getFirstName(receiver)}),
    );
  }

  function displayError(error: unknown) {
    const {code, message} = toApiError(error);
    if (FINAL_ERROR_CODES.includes(code)) {
      setFinalErrorMessage(message);
    } else {
      showErrorToast(message);
    }
  }

  const submission = useFormSubmit(form, saveValues, displayError);
  return {form, finalErrorMessage, ...submission};
}
