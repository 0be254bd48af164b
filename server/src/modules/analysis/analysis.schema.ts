import { z } from 'zod';
import { createPageSchema } from '../common.schema.js';
import { playerSchema } from '../player/player.schema.js';

const recordShape = { gameCount: z.int(), wins: z.int(), losses: z.int() };
const playerRecordSchema = z
  .object({ player: playerSchema, ...recordShape })
  .meta({ id: 'PlayerRecord' });

export const analysisSchema = z
  .object({
    isLimited: z.boolean().describe('True when older games are hidden by the free limit.'),
    totalGameCount: z
      .int()
      .describe('All games, hidden ones too. Every other field covers only the visible games.'),
    ...recordShape,
    winRate: z.number().nullable().describe('From 0 to 1; null without a win or loss.'),
    meanMargin: z.number().nullable(),
    timeline: z
      .array(
        z
          .object({ finishedAt: z.date(), winRate: z.number().nullable(), rating: z.number() })
          .meta({ id: 'TimelinePoint' }),
      )
      .describe(
        'Oldest first, at most 100 points. winRate covers up to 20 games ending at the point.',
      ),
    sessions: z
      .array(
        z
          .object({ sessionId: z.string(), playedAt: z.date(), ...recordShape })
          .meta({ id: 'SessionRecord' }),
      )
      .describe('The last 20 sessions, oldest first.'),
    partners: z.array(playerRecordSchema).describe('The 50 most frequent.'),
    opponents: z.array(playerRecordSchema).describe("The 50 most frequent; wins are the user's."),
  })
  .meta({ id: 'Analysis' });

export const playedGamePageSchema = createPageSchema(
  z
    .object({
      id: z.string(),
      sessionId: z.string(),
      finishedAt: z.date(),
      partners: z.array(playerSchema),
      opponents: z.array(playerSchema),
      pointsFor: z.int(),
      pointsAgainst: z.int(),
      ratingChange: z.number(),
    })
    .meta({ id: 'PlayedGame' }),
);

export type Analysis = z.infer<typeof analysisSchema>;
