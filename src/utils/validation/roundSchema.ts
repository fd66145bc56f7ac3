import {z} from 'zod/v3';
import {
  COURSE_ADDRESS_MAX_LENGTH,
  COURSE_NAME_MAX_LENGTH,
  FORMAT_NOTE_MAX_LENGTH,
  ROUND_NOTES_MAX_LENGTH,
} from '../../constants/limits';
import type {Round} from '../../services/types';
import {isDeadlineAfterTeeTime} from '../helpers/roundSchedule';
import {t} from '../i18n';
import {createRequiredTextSchema, createTextSchema} from './fields';

export const ROUND_FORMATS = [
  'scramble',
  'best_ball',
  'stroke',
  'stableford',
  'other',
] as const satisfies Round['format'][];

export const roundSchema = z
  .object({
    courseName: createRequiredTextSchema(
      COURSE_NAME_MAX_LENGTH,
      t('roundForm.courseRequired'),
    ),
    courseAddress: createTextSchema(COURSE_ADDRESS_MAX_LENGTH),
    teeTime: z.string(),
    format: z.enum(ROUND_FORMATS),
    formatNote: createTextSchema(FORMAT_NOTE_MAX_LENGTH),
    rsvpDeadline: z.string(),
    /** 1 for a round that does not repeat. */
    weekCount: z.number(),
    notes: createTextSchema(ROUND_NOTES_MAX_LENGTH),
  })
  .refine(values => !isDeadlineAfterTeeTime(values), {
    path: ['rsvpDeadline'],
    message: t('roundForm.deadlineAfterTeeTime'),
  });

export type RoundFormValues = z.infer<typeof roundSchema>;
