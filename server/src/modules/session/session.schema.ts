import { z } from 'zod';
import {
  attendanceStateEnum,
  gameTypeEnum,
  selectionModeEnum,
  sessionFormatEnum,
  sessionStatusEnum,
} from '../../db/schema.js';
import {
  courtSchema,
  createTextSchema,
  instantSchema,
  pageQuerySchema,
  roleSchema,
} from '../common.schema.js';
import { playerSchema } from '../player/player.schema.js';

const MAX_DURATION_MS = 24 * 3_600_000;

const formatSchema = z.enum(sessionFormatEnum.enumValues).meta({ id: 'SessionFormat' });
const gameTypeSchema = z.enum(gameTypeEnum.enumValues).meta({ id: 'GameType' });
const selectionModeSchema = z.enum(selectionModeEnum.enumValues).meta({ id: 'SelectionMode' });
export const attendanceStateSchema = z
  .enum(attendanceStateEnum.enumValues)
  .meta({ id: 'AttendanceState' });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const sessionFormSchema = z
  .object({
    startsAt: instantSchema,
    endsAt: instantSchema,
    timeZone: z.string().max(64).refine(isTimeZone, 'expected an IANA time zone'),
    venue: createTextSchema(1, 80),
    courts: z
      .array(courtSchema)
      .min(1)
      .max(20)
      .overwrite((courts) => [...new Set(courts)].sort((a, b) => a - b)),
    capacity: z.int().min(4).max(200),
    format: formatSchema,
    gameType: gameTypeSchema,
    targetPoints: z.literal([11, 15, 21]),
    isScoreCapped: z
      .boolean()
      .describe(
        'Caps games to 11 at 15 and games to 15 at 21. Games to 21 are always capped at 30.',
      ),
    selectionMode: selectionModeSchema,
    isAutoFillEnabled: z.boolean(),
    isRepeatedWeekly: z
      .boolean()
      .describe('Publishes the same session a week later when this one starts or is cancelled.'),
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt && +endsAt - +startsAt <= MAX_DURATION_MS, {
    path: ['endsAt'],
    error: 'expected a time after startsAt and within 24 hours of it',
  })
  .meta({ id: 'SessionForm' });

export const boardSettingsSchema = z
  .object({ selectionMode: selectionModeSchema, isAutoFillEnabled: z.boolean() })
  .partial();

export const sessionListQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']),
});

export const sessionSchema = z
  .object({
    id: z.string(),
    groupId: z.string(),
    startsAt: z.date(),
    endsAt: z.date(),
    timeZone: z.string(),
    venue: z.string(),
    courts: z.array(z.int()),
    capacity: z.int(),
    format: formatSchema,
    gameType: gameTypeSchema,
    targetPoints: z.int(),
    maxPoints: z.int().nullable(),
    status: z.enum(sessionStatusEnum.enumValues).meta({ id: 'SessionStatus' }),
    isCancelled: z.boolean(),
    isRepeatedWeekly: z.boolean(),
    selectionMode: selectionModeSchema,
    isAutoFillEnabled: z.boolean(),
    autoFillDueAt: z.date().nullable(),
    leagueRoundCount: z.int().nullable().describe('Null until a league is confirmed.'),
    isScheduleStale: z.boolean().describe('True while unplayed league games are regenerated.'),
  })
  .meta({ id: 'Session' });

export const sessionSummarySchema = sessionSchema
  .extend({ attendeeCount: z.int(), isAttending: z.boolean() })
  .meta({ id: 'SessionSummary' });

export const sessionDetailSchema = sessionSummarySchema
  .extend({
    groupName: z.string(),
    role: roleSchema,
    hasGames: z.boolean().describe('Locks format and gameType.'),
    onCourtGameCount: z.int(),
    attendees: z
      .array(
        playerSchema
          .extend({
            role: roleSchema.nullable(),
            checkedIn: z.boolean(),
            state: attendanceStateSchema,
          })
          .meta({ id: 'Attendee' }),
      )
      .describe('In sign-up order. An attendee with state=left holds no seat.'),
  })
  .meta({ id: 'SessionDetail' });

export type SessionForm = z.infer<typeof sessionFormSchema>;
export type SessionDetail = z.infer<typeof sessionDetailSchema>;
export type SessionListQuery = z.infer<typeof sessionListQuerySchema>;
export type BoardSettings = z.infer<typeof boardSettingsSchema>;
