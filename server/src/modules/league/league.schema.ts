import { z } from 'zod';
import { idSchema } from '../common.schema.js';
import { playerSchema } from '../player/player.schema.js';

export const MAX_ROUND_COUNT = 40;
const teamCountSchema = z.int().min(2).max(8);
const teamsSchema = z.array(z.array(idSchema).max(200)).min(2).max(8);
const roundCountSchema = z.int().min(1).max(MAX_ROUND_COUNT);

export const leaguePreviewRequestSchema = z.discriminatedUnion('format', [
  z.object({
    format: z.literal('teamLeague'),
    teamCount: teamCountSchema,
    teams: teamsSchema.optional().describe("The leader's adjusted teams. Default: a snake draft."),
  }),
  z.object({
    format: z.literal('individualLeague'),
    roundCount: roundCountSchema
      .optional()
      .describe('Default: as many as fit the session at 15 minutes a game.'),
  }),
]);

export const leagueRequestSchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('teamLeague'), teams: teamsSchema }),
  z.object({ format: z.literal('individualLeague'), roundCount: roundCountSchema }),
]);

const scheduledGameSchema = z
  .object({
    round: z.int(),
    teamIndexA: z.int().nullable(),
    teamIndexB: z.int().nullable(),
    sideA: z.array(z.string()),
    sideB: z.array(z.string()),
  })
  .meta({ id: 'ScheduledGame' });

export const leaguePreviewSchema = z
  .object({
    players: z.array(playerSchema),
    teams: z.array(z.object({ memberIds: z.array(z.string()), gradeTotal: z.int() })),
    games: z
      .array(scheduledGameSchema)
      .describe('The games of one pair of teams form one fixture.'),
    roundCount: z.int(),
    estimatedMinutes: z.int(),
  })
  .meta({ id: 'LeaguePreview' });

export type LeaguePreviewRequest = z.infer<typeof leaguePreviewRequestSchema>;
export type LeagueRequest = z.infer<typeof leagueRequestSchema>;
export type LeaguePreview = z.infer<typeof leaguePreviewSchema>;
export type ScheduledGame = z.infer<typeof scheduledGameSchema>;
