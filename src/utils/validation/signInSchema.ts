import * as z from 'zod/mini';
import {phoneSchema} from './fields';

export const signInSchema = z.object({phone: phoneSchema});
