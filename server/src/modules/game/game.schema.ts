import { z } from 'zod';
import { gameStatusEnum, sideEnum } from '../../db/schema.js';
import { idSchema } from '../common.schema.js';
import { playerSchema } from '../player/player.schema.js';

export const sideSchema = z.enum(sideEnum.enumValues).meta({ id: 'Side' });

const pointsSchema = z.int().min(0).max(99);
export const scoreSchema = z
  .object({ scoreA: pointsSchema, scoreB: pointsSchema })
  .meta({ id: 'Score' });

const sidePlayersSchema = z.array(idSchema).min(1).max(2);
export const lineUpSchema = z
  .object({ sideA: sidePlayersSchema, sideB: sidePlayersSchema })
  .meta({ id: 'LineUp' });

export const gameSchema = z
  .object({
    id: z.string(),
    court: z.int().nullable(),
    sideA: z.array(z.string()),
    sideB: z.array(z.string()),
    teamA: z.string().nullable(),
    teamB: z.string().nullable(),
    scoreA: z.int(),
    scoreB: z.int(),
    servingSide: sideSchema.nullable(),
    targetPoints: z.int(),
    maxPoints: z.int().nullable(),
    status: z.enum(gameStatusEnum.enumValues).meta({ id: 'GameStatus' }),
    startedAt: z.date().nullable(),
    finishedAt: z.date().nullable().describe('Null for a void game that was cancelled on court.'),
    fixtureRound: z.int().nullable().describe('Null for a game outside the league.'),
    queuePosition: z.number().nullable(),
    version: z.int(),
  })
  .meta({ id: 'Game' });

export const sessionResultsSchema = z
  .object({
    games: z
      .array(
        gameSchema
          .extend({
            ratingDeltaA: z
              .number()
              .nullable()
              .describe(
                'The rating change of each player on side A; side B has its negative. Null when void.',
              ),
          })
          .meta({ id: 'GameResult' }),
      )
      .describe('Finished games, also those voided since; newest first.'),
    players: z.array(playerSchema),
  })
  .meta({ id: 'SessionResults' });

export type Score = z.infer<typeof scoreSchema>;
