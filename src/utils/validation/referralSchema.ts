import * as z from 'zod/mini';
import {groupThousands, parseDollars} from '../helpers/dollars';
import {t} from '../i18n';
import {createRequiredTextSchema, createTextSchema} from './fields';

export const DESCRIPTION_MAX_LENGTH = 200;
export const NOTE_MAX_LENGTH = 500;
const MAX_VALUE_USD = 100_000_000;

const valueTooLargeMessage = t('referralForm.valueTooLarge', {
  amount: groupThousands(MAX_VALUE_USD),
});

/** Accepts an amount as typed, and outputs whole dollars or null. */
const dollarsSchema = z.pipe(
  z.pipe(z.string(), z.transform(parseDollars)),
  z.nullable(
    z
      .number(t('referralForm.valueInvalid'))
      .check(z.maximum(MAX_VALUE_USD, valueTooLargeMessage)),
  ),
);

/** `today` is the league date, as `YYYY-MM-DD`. */
export function createReferralSchema(today: string) {
  return z.object({
    receiverId: z
      .string()
      .check(z.minLength(1, t('referralForm.receiverRequired'))),
    contactDescription: createRequiredTextSchema(
      DESCRIPTION_MAX_LENGTH,
      t('referralForm.descriptionRequired'),
    ),
    note: createTextSchema(NOTE_MAX_LENGTH),
    estValueUsd: dollarsSchema,
    referredOn: z
      .string()
      .check(z.refine(date => date <= today, t('referralForm.dateInFuture'))),
  });
}

type ReferralSchema = ReturnType<typeof createReferralSchema>;

export type ReferralFormValues = z.input<ReferralSchema>;
export type ReferralFormOutput = z.output<ReferralSchema>;
