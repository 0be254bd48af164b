import { z } from 'zod';
import { pairingTypeEnum } from '../../db/schema.js';
import { idSchema } from '../common.schema.js';
import { lineUpSchema } from '../game/game.schema.js';

export const genderModeSchema = z.enum(['any', 'mixed', 'men', 'women']).meta({ id: 'GenderMode' });

const pairingTypeSchema = z.enum(pairingTypeEnum.enumValues).meta({ id: 'PairingType' });

export const pairingConstraintRequestSchema = z.object({
  type: pairingTypeSchema,
  userIds: z
    .array(idSchema)
    .length(2)
    .pipe(z.tuple([z.string(), z.string()])),
});

export const pairingConstraintSchema = z
  .object({ id: z.string(), type: pairingTypeSchema, userIds: z.array(z.string()) })
  .meta({ id: 'PairingConstraint' });

export const queuedGameRequestSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('auto'), genderMode: genderModeSchema.optional() }),
  z.object({ mode: z.literal('lineUp'), ...lineUpSchema.shape }),
]);

/** Returned only to the leader who asked for the selection. */
export const selectionReportSchema = z
  .object({
    skippedGames: z.array(
      z.object({ gameId: z.string(), unavailableUserIds: z.array(z.string()) }),
    ),
    unmetConstraints: z.array(
      pairingConstraintSchema.extend({ reason: z.enum(['partnerUnavailable', 'noAlternative']) }),
    ),
  })
  .meta({ id: 'SelectionReport' });

export type SelectionReport = z.infer<typeof selectionReportSchema>;
export type QueuedGameRequest = z.infer<typeof queuedGameRequestSchema>;
