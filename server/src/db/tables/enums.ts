import { pgEnum } from 'drizzle-orm/pg-core';

export const genderEnum = pgEnum('gender', ['M', 'F', 'unspecified']);
export const gradeEnum = pgEnum('grade', ['A', 'B', 'C', 'D', 'E']);
export const roleEnum = pgEnum('role', ['owner', 'coleader', 'member']);
export const membershipStatusEnum = pgEnum('membership_status', ['active', 'removed']);
export const sessionFormatEnum = pgEnum('session_format', [
  'single',
  'teamLeague',
  'individualLeague',
]);
export const sessionStatusEnum = pgEnum('session_status', ['draft', 'published', 'live', 'closed']);
export const gameTypeEnum = pgEnum('game_type', ['doubles', 'singles']);
export const selectionModeEnum = pgEnum('selection_mode', ['fewestGamesFirst', 'minimizeRepeats']);
export const attendanceStateEnum = pgEnum('attendance_state', [
  'waiting',
  'playing',
  'resting',
  'left',
]);
export const gameStatusEnum = pgEnum('game_status', ['queued', 'onCourt', 'finished', 'void']);
export const sideEnum = pgEnum('side', ['A', 'B']);
export const pairingTypeEnum = pgEnum('pairing_type', ['together', 'apart']);
export const announcementTypeEnum = pgEnum('announcement_type', [
  'published',
  'changed',
  'cancelled',
]);
export const feedbackCategoryEnum = pgEnum('feedback_category', ['suggestion', 'bug', 'other']);
