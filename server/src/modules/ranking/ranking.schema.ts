import { z } from 'zod';
import { teamSchema } from '../board/board.schema.js';
import { playerSchema } from '../player/player.schema.js';

const recordShape = {
  rank: z.int().describe('Equal rows share a rank.'),
  gameCount: z.int(),
  wins: z.int(),
  losses: z.int(),
  pointDifference: z.int(),
};

export const rankingRowSchema = z
  .object({
    ...recordShape,
    player: playerSchema,
    rating: z.number().describe("The player's current rating."),
    ratingChange: z.number().describe('The sum over the ranked games.'),
  })
  .meta({ id: 'RankingRow' });

const teamStandingSchema = z
  .object({ ...recordShape, team: teamSchema, leaguePoints: z.int() })
  .meta({ id: 'TeamStanding' });

export const standingsSchema = z
  .object({ teams: z.array(teamStandingSchema), players: z.array(rankingRowSchema) })
  .describe('League games only. `teams` is empty for an individual league.')
  .meta({ id: 'Standings' });

export const seasonSchema = z
  .object({
    id: z.string(),
    number: z.int(),
    name: z.string().nullable(),
    startedAt: z.date(),
    endedAt: z.date().nullable(),
  })
  .meta({ id: 'Season' });

export type RankingRow = z.infer<typeof rankingRowSchema>;
export type TeamStanding = z.infer<typeof teamStandingSchema>;
