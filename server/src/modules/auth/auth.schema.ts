import { z } from 'zod';
import { userSchema } from '../account/account.schema.js';
import { typedCodeSchema } from '../common.schema.js';

export const emailSchema = z
  .string()
  .max(254)
  .overwrite((email) => email.replace(/\s/g, '').toLowerCase())
  .pipe(z.email());

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({ email: emailSchema, code: typedCodeSchema });
export const signInSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignIn' });
