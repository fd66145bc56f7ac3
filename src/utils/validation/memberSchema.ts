import * as z from 'zod/mini';
import {NAME_MAX_LENGTH} from '../../constants/limits';
import {createTextSchema, industrySchema, phoneSchema} from './fields';

const DOMAIN_MAX_LENGTH = 253;

export const memberSchema = z.object({
  phone: phoneSchema,
  name: createTextSchema(NAME_MAX_LENGTH),
  industry: industrySchema,
  smsGatewayDomain: createTextSchema(DOMAIN_MAX_LENGTH),
});

export type MemberFormValues = z.infer<typeof memberSchema>;
