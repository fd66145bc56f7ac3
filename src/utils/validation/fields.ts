import * as z from 'zod/mini';
import en from '../../../translations/en.json';
import type {Industry} from '../../services/types';
import {parsePhone} from '../helpers/phoneNumbers';
import {t} from '../i18n';

export const INDUSTRIES = Object.keys(en.industries) as Industry[];

/** Counts code points, as the server does, so an emoji is one character. */
export function createTextSchema(maxLength: number) {
  return z.string().check(
    z.trim(),
    z.refine(
      text => Array.from(text).length <= maxLength,
      t('validation.tooLong', {maxLength}),
    ),
  );
}

export function createRequiredTextSchema(
  maxLength: number,
  blankMessage: string,
) {
  return createTextSchema(maxLength).check(z.minLength(1, blankMessage));
}

/** Accepts a number as typed, and outputs E.164. */
export const phoneSchema = z.pipe(
  z.pipe(z.string(), z.transform(parsePhone)),
  z.string(t('validation.phone')),
);

export const industrySchema = z.enum(INDUSTRIES);
