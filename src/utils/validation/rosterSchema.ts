import {z} from 'zod/v3';
import {t} from '../i18n';

/** The text is not trimmed, so that the server's line numbers match the pasted lines. */
export const rosterSchema = z.object({
  rosterText: z.string().regex(/\S/, t('rosterImport.blank')),
});

export type RosterFormValues = z.infer<typeof rosterSchema>;
