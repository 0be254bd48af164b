import { z } from 'zod';
import { courtSchema, idSchema, versionSchema } from '../common.schema.js';
import { lineUpSchema, scoreSchema, sideSchema } from '../game/game.schema.js';
import { genderModeSchema } from '../planning/planning.schema.js';

export const sessionRequestSchema = z
  .object({ sessionId: idSchema })
  .meta({ id: 'SessionRequest' });

/** `gameId` and `version` name the game on the target court: null and 0 when there is none. */
const courtRequestSchema = z.object({
  sessionId: idSchema,
  gameId: idSchema.nullable(),
  version: versionSchema,
});

export const assignRequestSchema = courtRequestSchema
  .extend({
    payload: z.discriminatedUnion('mode', [
      z.object({
        mode: z.literal('auto'),
        court: courtSchema,
        genderMode: genderModeSchema.optional(),
      }),
      z.object({ mode: z.literal('lineUp'), court: courtSchema, ...lineUpSchema.shape }),
      z.object({ mode: z.literal('queuedGame'), court: courtSchema, queuedGameId: idSchema }),
    ]),
  })
  .meta({ id: 'AssignRequest' });

export const moveRequestSchema = courtRequestSchema
  .extend({
    payload: z.object({
      userId: idSchema,
      attendanceVersion: versionSchema,
      sourceGameVersion: versionSchema.describe("The version of the player's active game, or 0."),
      target: z
        .discriminatedUnion('type', [
          z.object({ type: z.literal(['waiting', 'resting', 'left']) }),
          z.object({
            type: z.literal('court'),
            court: courtSchema,
            side: sideSchema,
            replacedUserId: idSchema
              .nullable()
              .describe('The tag to swap with; null for an empty slot.'),
          }),
        ])
        .meta({ id: 'MoveTarget' }),
    }),
  })
  .meta({ id: 'MoveRequest' });

/** The payload of `score` and `finish`: an absolute score. */
export const scoreRequestSchema = z
  .object({ sessionId: idSchema, gameId: idSchema, version: versionSchema, payload: scoreSchema })
  .meta({ id: 'ScoreRequest' });

export type AssignRequest = z.infer<typeof assignRequestSchema>;
export type MoveRequest = z.infer<typeof moveRequestSchema>;
export type ScoreRequest = z.infer<typeof scoreRequestSchema>;
