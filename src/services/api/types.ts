import type { components } from './generated';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Player = Schemas['Player'];
export type Profile = Schemas['Profile'];
export type Gender = Schemas['Gender'];
export type Grade = Schemas['Grade'];
