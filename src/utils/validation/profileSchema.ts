import {z} from 'zod/v3';
import {BIO_MAX_LENGTH, NAME_MAX_LENGTH} from '../../constants/limits';
import {t} from '../i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
  industrySchema,
} from './fields';

export const profileSchema = z.object({
  name: createRequiredTextSchema(NAME_MAX_LENGTH, t('validation.name')),
  company: createTextSchema(NAME_MAX_LENGTH),
  title: createTextSchema(NAME_MAX_LENGTH),
  industry: industrySchema,
  bio: createTextSchema(BIO_MAX_LENGTH),
});

export type ProfileFormValues = z.infer<typeof profileSchema>;
