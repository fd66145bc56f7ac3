import {z} from 'zod/v3';
import {phoneSchema} from './fields';

export const signInSchema = z.object({phone: phoneSchema});
