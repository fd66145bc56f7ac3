import {z} from 'zod/v3';
import {
  MAX_REFERRAL_VALUE_USD,
  REFERRAL_DESCRIPTION_MAX_LENGTH,
  REFERRAL_NOTE_MAX_LENGTH,
} from '../../constants/limits';
import {groupThousands, parseDollars} from '../helpers/dollars';
import {t} from '../i18n';
import {createRequiredTextSchema, createTextSchema} from './fields';

const valueTooLargeMessage = t('referralForm.valueTooLarge', {
  amount: groupThousands(MAX_REFERRAL_VALUE_USD),
});

/** Accepts an amount as typed, and outputs whole dollars or null. */
const dollarsSchema = z
  .string()
  .transform(parseDollars)
  .pipe(
    z
      .number({message: t('referralForm.valueInvalid')})
      .max(MAX_REFERRAL_VALUE_USD, valueTooLargeMessage)
      .nullable(),
  );

/** `today` is the league date, as `YYYY-MM-DD`. */
export function createReferralSchema(today: string) {
  return z.object({
    receiverId: z.string().min(1, t('referralForm.receiverRequired')),
    contactDescription: createRequiredTextSchema(
      REFERRAL_DESCRIPTION_MAX_LENGTH,
      t('referralForm.descriptionRequired'),
    ),
    note: createTextSchema(REFERRAL_NOTE_MAX_LENGTH),
    estValueUsd: dollarsSchema,
    referredOn: z
      .string()
      .refine(date => date <= today, t('referralForm.dateInFuture')),
  });
}

type ReferralSchema = ReturnType<typeof createReferralSchema>;

export type ReferralFormValues = z.input<ReferralSchema>;
export type ReferralFormOutput = z.output<ReferralSchema>;
