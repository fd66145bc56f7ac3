import {z} from 'zod/v3';
import en from '../../../translations/en.json';
import type {Industry} from '../../services/types';
import {parsePhone} from '../helpers/phoneNumbers';
import {t} from '../i18n';

export const INDUSTRIES = Object.keys(en.industries) as Industry[];

/** Counts code points, as the server does, so an emoji is one character. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      text => Array.from(text).length <= maxLength,
      t('validation.tooLong', {maxLength}),
    );
}

export function createRequiredTextSchema(
  maxLength: number,
  blankMessage: string,
) {
  return createTextSchema(maxLength).refine(text => text !== '', blankMessage);
}

/** Accepts a number as typed, and outputs E.164. */
export const phoneSchema = z
  .string()
  .transform(parsePhone)
  .pipe(z.string({message: t('validation.phone')}));

/** The picker offers only INDUSTRIES, so the value needs no check. */
export const industrySchema = z.custom<Industry>();
