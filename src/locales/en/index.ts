import { analysis } from './analysis';
import { auth } from './auth';
import { board } from './board';
import { common } from './common';
import { errors } from './errors';
import { feedback } from './feedback';
import { groups } from './groups';
import { inbox } from './inbox';
import { league } from './league';
import { premium } from './premium';
import { rankings } from './rankings';
import { results } from './results';
import { score } from './score';
import { sessions } from './sessions';
import { settings } from './settings';

export const en = {
  analysis,
  auth,
  board,
  common,
  errors,
  feedback,
  groups,
  inbox,
  league,
  premium,
  rankings,
  results,
  score,
  sessions,
  settings,
};
