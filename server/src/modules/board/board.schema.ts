import { z } from 'zod';
import { roleSchema } from '../common.schema.js';
import { gameSchema } from '../game/game.schema.js';
import { playerSchema } from '../player/player.schema.js';
import { attendanceStateSchema, sessionSchema } from '../session/session.schema.js';

const attendanceSchema = z
  .object({
    userId: z.string(),
    signedUpAt: z.date(),
    checkedIn: z.boolean(),
    state: attendanceStateSchema,
    gamesPlayed: z.int(),
    waitingSince: z.date(),
    version: z.int(),
  })
  .meta({ id: 'Attendance' });

export const teamSchema = z
  .object({ id: z.string(), name: z.string(), memberIds: z.array(z.string()) })
  .meta({ id: 'Team' });

const queueSchema = z
  .object({
    waitingUserIds: z.array(z.string()),
    estimatedStartTimes: z.record(z.string(), z.date()).describe('By waiting user id.'),
    nextQueuedGameId: z
      .string()
      .nullable()
      .describe('The first queued game whose players are all waiting.'),
    isWaitingForFixture: z.boolean().describe('League games remain, but none is playable now.'),
    isRepeatExpected: z.boolean().describe('The next four have already played a game together.'),
  })
  .meta({ id: 'Queue' });

export const boardSnapshotSchema = z
  .object({
    sequenceNumber: z.int(),
    serverTime: z.date(),
    role: roleSchema,
    groupName: z.string(),
    session: sessionSchema,
    players: z.array(playerSchema),
    attendances: z.array(attendanceSchema),
    games: z.array(gameSchema),
    teams: z.array(teamSchema),
    queue: queueSchema,
  })
  .meta({ id: 'BoardSnapshot' });

/** Changed rows only. `teams` and `queue` replace the previous value whole. */
export const boardChangesSchema = boardSnapshotSchema
  .pick({ session: true, players: true, attendances: true, games: true, teams: true, queue: true })
  .extend({
    deletedUserIds: z.array(z.string()),
    deletedGameIds: z.array(z.string()),
    score: gameSchema
      .pick({ scoreA: true, scoreB: true, servingSide: true })
      .describe(
        "The new score of the event's gameId, at the event's version, when nothing else changed.",
      ),
  })
  .partial()
  .meta({ id: 'BoardChanges' });

/** Emitted to the session's room under the name in `type`. */
export const boardEventSchema = z
  .object({
    type: z.enum(['assign', 'move', 'score', 'finish', 'update']),
    sessionId: z.string(),
    gameId: z.string().nullable(),
    version: z.int(),
    by: z.string().nullable(),
    at: z.date(),
    sequenceNumber: z.int(),
    payload: boardChangesSchema,
  })
  .meta({ id: 'BoardEvent' });

export const playerStatusSchema = z
  .object({
    checkedIn: z.boolean(),
    state: attendanceStateSchema,
    court: z.int().nullable(),
    queuePosition: z.int().nullable().describe('From 1; null unless waiting.'),
    estimatedStartAt: z.date().nullable(),
  })
  .meta({ id: 'PlayerStatus' });

export type Queue = z.infer<typeof queueSchema>;
export type BoardSnapshot = z.infer<typeof boardSnapshotSchema>;
export type BoardChanges = z.infer<typeof boardChangesSchema>;
export type BoardEvent = z.infer<typeof boardEventSchema>;
export type PlayerStatus = z.infer<typeof playerStatusSchema>;
