import * as z from 'zod/mini';
import type {Round} from '../../services/types';
import {isDeadlineAfterTeeTime} from '../helpers/roundSchedule';
import {t} from '../i18n';
import {createRequiredTextSchema, createTextSchema} from './fields';

const COURSE_NAME_MAX_LENGTH = 100;
const COURSE_ADDRESS_MAX_LENGTH = 200;
const FORMAT_NOTE_MAX_LENGTH = 100;
const NOTES_MAX_LENGTH = 1000;
export const MAX_WEEK_COUNT = 52;

export const ROUND_FORMATS: Round['format'][] = [
  'scramble',
  'best_ball',
  'stroke',
  'stableford',
  'other',
];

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
    notes: createTextSchema(NOTES_MAX_LENGTH),
  })
  .check(
    z.refine(values => !isDeadlineAfterTeeTime(values), {
      path: ['rsvpDeadline'],
      error: t('roundForm.deadlineAfterTeeTime'),
    }),
  );

export type RoundFormValues = z.infer<typeof roundSchema>;
