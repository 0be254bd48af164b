import type { components } from './generated';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Player = Schemas['Player'];
export type Profile = Schemas['ProfileInput'];
export type Grade = Schemas['Grade'];
export type GroupSummary = Schemas['GroupSummary'];
export type GroupDetail = Schemas['GroupDetail'];
export type GroupForm = Schemas['GroupFormInput'];
export type Member = Schemas['Member'];
export type Session = Schemas['Session'];
export type SessionSummary = Schemas['SessionSummary'];
export type SessionDetail = Schemas['SessionDetail'];
export type SessionForm = Schemas['SessionFormInput'];
export type Attendee = Schemas['Attendee'];
export type Season = Schemas['Season'];
export type RankingRow = Schemas['RankingRow'];
export type TeamStanding = Schemas['TeamStanding'];
export type GameResult = Schemas['GameResult'];
export type LeaguePreview = Schemas['LeaguePreview'];
