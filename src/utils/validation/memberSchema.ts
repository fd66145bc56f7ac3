import {z} from 'zod/v3';
import {DOMAIN_MAX_LENGTH, NAME_MAX_LENGTH} from '../../constants/limits';
import {createTextSchema, industrySchema, phoneSchema} from './fields';

export const memberSchema = z.object({
  phone: phoneSchema,
  name: createTextSchema(NAME_MAX_LENGTH),
  industry: industrySchema,
  smsGatewayDomain: createTextSchema(DOMAIN_MAX_LENGTH),
});

export type MemberFormValues = z.infer<typeof memberSchema>;
