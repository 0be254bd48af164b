import { z } from 'zod';
import { playerStatusSchema } from '../board/board.schema.js';
import { courtSchema, createTextSchema, roleSchema } from '../common.schema.js';
import { playerSchema } from '../player/player.schema.js';
import { sessionSummarySchema } from '../session/session.schema.js';

export const groupFormSchema = z
  .object({ name: createTextSchema(2, 40), courtCount: courtSchema })
  .meta({ id: 'GroupForm' });

const groupShape = { id: z.string(), name: z.string(), courtCount: z.int(), role: roleSchema };

export const groupSummarySchema = z
  .object({
    ...groupShape,
    memberCount: z.int(),
    liveSession: sessionSummarySchema.nullable(),
    playerStatus: playerStatusSchema.nullable().describe("The user's status in liveSession."),
    nextSession: sessionSummarySchema.nullable(),
  })
  .meta({ id: 'GroupSummary' });

export const groupDetailSchema = z
  .object({
    ...groupShape,
    inviteCode: z.string().nullable().describe('Null for non-leaders.'),
    members: z.array(
      playerSchema.extend({ role: roleSchema, joinedAt: z.date() }).meta({ id: 'Member' }),
    ),
    removedMembers: z.array(playerSchema).describe('Empty for non-leaders.'),
    guests: z.array(playerSchema).describe('Empty for non-leaders.'),
  })
  .meta({ id: 'GroupDetail' });

export type GroupForm = z.infer<typeof groupFormSchema>;
export type GroupSummary = z.infer<typeof groupSummarySchema>;
export type GroupDetail = z.infer<typeof groupDetailSchema>;
