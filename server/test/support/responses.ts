import type { z } from 'zod';
import type { deletionPreviewSchema, User } from '../../src/modules/account/account.schema.js';
import type { Analysis, playedGamePageSchema } from '../../src/modules/analysis/analysis.schema.js';
import type { announcementPageSchema } from '../../src/modules/announcement/announcement.schema.js';
import type { signInSchema } from '../../src/modules/auth/auth.schema.js';
import type { BoardEvent, BoardSnapshot } from '../../src/modules/board/board.schema.js';
import type { feedbackSchema } from '../../src/modules/feedback/feedback.schema.js';
import type { sessionResultsSchema } from '../../src/modules/game/game.schema.js';
import type { GroupDetail, GroupSummary } from '../../src/modules/group/group.schema.js';
import type { LeaguePreview } from '../../src/modules/league/league.schema.js';
import type {
  pairingConstraintSchema,
  SelectionReport,
} from '../../src/modules/planning/planning.schema.js';
import type { Player } from '../../src/modules/player/player.schema.js';
import type {
  RankingRow,
  seasonSchema,
  standingsSchema,
} from '../../src/modules/ranking/ranking.schema.js';
import type {
  SessionDetail,
  sessionSummarySchema,
} from '../../src/modules/session/session.schema.js';
import type { SyncResult, WriteResult } from '../../src/socket/socket.schema.js';

/** The type of `Value` after a round trip through JSON. */
type Serialized<Value> = Value extends Date
  ? string
  : { [Key in keyof Value]: Serialized<Value[Key]> };

interface Page<Schema> {
  items: z.infer<Schema>[];
  nextOffset: number | null;
}

/** By operation id or socket event name. */
interface Responses {
  verifyCode: z.infer<typeof signInSchema>;
  getUser: User;
  updateProfile: User;
  redeemReceipt: User;
  previewDeletion: z.infer<typeof deletionPreviewSchema>;
  getAnalysis: Analysis;
  listPlayedGames: z.infer<typeof playedGamePageSchema>;
  listAnnouncements: z.infer<typeof announcementPageSchema>;
  sendFeedback: z.infer<typeof feedbackSchema>;
  listFeedback: Page<typeof feedbackSchema>;
  listGroups: GroupSummary[];
  createGroup: GroupDetail;
  joinGroup: GroupDetail;
  getGroup: GroupDetail;
  regenerateInviteCode: GroupDetail;
  createGuest: Player;
  listSessions: Page<typeof sessionSummarySchema>;
  createSession: SessionDetail;
  getSession: SessionDetail;
  listResults: z.infer<typeof sessionResultsSchema>;
  prepareGame: SelectionReport;
  listPairingConstraints: z.infer<typeof pairingConstraintSchema>[];
  previewLeague: LeaguePreview;
  getSessionRankings: RankingRow[];
  getSeasonRankings: RankingRow[];
  getStandings: z.infer<typeof standingsSchema>;
  listSeasons: z.infer<typeof seasonSchema>[];
  startSeason: z.infer<typeof seasonSchema>;
  join: BoardSnapshot;
  sync: SyncResult;
  assign: WriteResult;
  move: WriteResult;
  score: WriteResult;
  finish: WriteResult;
}

export type ResponseOf<Name extends string> = Name extends keyof Responses
  ? Serialized<Responses[Name]>
  : unknown;

export type Snapshot = Serialized<BoardSnapshot>;
export type Broadcast = Serialized<BoardEvent>;
export type Game = Snapshot['games'][number];
