export type Grade = 'A' | 'B' | 'C' | 'D' | 'E';
export type Gender = 'M' | 'F' | 'unspecified';
export type SelectionMode = 'fewestGamesFirst' | 'minimizeRepeats';
export type GenderMode = 'any' | 'mixed' | 'men' | 'women';

/** The user ids on each side of one game. */
export interface LineUp {
  sideA: string[];
  sideB: string[];
}

export interface WaitingPlayer {
  id: string;
  grade: Grade;
  gender: Gender;
  gamesPlayed: number;
  /** Added to `gamesPlayed` for the queue order of `minimizeRepeats`. */
  gameCountOffset: number;
  waitingSince: Date;
}

/** A line-up with the full record of each player. */
export interface PlayerLineUp {
  sideA: WaitingPlayer[];
  sideB: WaitingPlayer[];
}

/** `together`: both play as partners or neither plays. `apart`: never in the same game. */
export interface PairingConstraint {
  type: 'together' | 'apart';
  userIds: [string, string];
}

export interface SelectionInput {
  selectionMode: SelectionMode;
  /** 1 for singles, 2 for doubles. */
  playersPerSide: number;
  currentTime: Date;
  /** In any order. */
  waitingPlayers: WaitingPlayer[];
  /** The games of this session, those on court included. */
  previousGames: (LineUp & { startedAt?: Date | null })[];
  /** Players already on the court. They keep their side and come first in it. */
  placedPlayers?: PlayerLineUp;
  genderMode?: GenderMode;
  /** Only constraints whose two players are both waiting or on a court. */
  pairingConstraints?: PairingConstraint[];
}

/** A `SelectionInput` with its defaults applied. */
export type Selection = Required<SelectionInput>;
