import { z } from 'zod';
import { boardEventSchema } from '../modules/board/board.schema.js';
import { selectionReportSchema } from '../modules/planning/planning.schema.js';

// Each request is acknowledged with `{ data }` or `{ error: ApiError }`. `data` is a BoardSnapshot
// for `join`, a SyncResult for `sync`, and a WriteResult for `assign`, `move`, `score` and `finish`.

export const syncResultSchema = z.object({ sequenceNumber: z.int() }).meta({ id: 'SyncResult' });

export const writeResultSchema = z
  .object({ event: boardEventSchema, report: selectionReportSchema.optional() })
  .meta({ id: 'WriteResult' });

export const rejectEventSchema = z
  .object({ sessionId: z.string(), gameId: z.string().nullable(), currentVersion: z.int() })
  .meta({ id: 'RejectEvent' });

export const turnEventSchema = z
  .object({ sessionId: z.string(), gameId: z.string(), court: z.int() })
  .meta({ id: 'TurnEvent' });

export const announcementEventSchema = z
  .object({ sessionId: z.string() })
  .meta({ id: 'AnnouncementEvent' });

export type SyncResult = z.infer<typeof syncResultSchema>;
export type WriteResult = z.infer<typeof writeResultSchema>;
export type RejectEvent = z.infer<typeof rejectEventSchema>;
export type TurnEvent = z.infer<typeof turnEventSchema>;
export type AnnouncementEvent = z.infer<typeof announcementEventSchema>;
