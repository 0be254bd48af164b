import { z } from 'zod';
import { createTextSchema, genderSchema, gradeSchema } from '../common.schema.js';

export const playerSchema = z
  .object({
    id: z.string(),
    /** A `former` player deleted their account or was anonymised: name and grade are null. */
    kind: z.enum(['member', 'guest', 'former']),
    displayName: z.string().nullable(),
    gender: genderSchema,
    grade: gradeSchema.nullable(),
  })
  .meta({ id: 'Player' });

export const profileSchema = z
  .object({ displayName: createTextSchema(2, 20), gender: genderSchema, grade: gradeSchema })
  .meta({ id: 'Profile' });

export type Player = z.infer<typeof playerSchema>;
export type Profile = z.infer<typeof profileSchema>;
