import type { ReactNode } from 'react';

import type { GroupSummary } from '@/services/api/types';

import type { Picker } from './RankingsLayout';

export interface ScopeRankingsProps {
  group: GroupSummary;
  groupPicker: Picker | string;
  /** The Session / Season control. */
  scopeControl: ReactNode;
}
