import type { ReactElement } from 'react';

import type { GroupDetail } from '@/services/api/types';

/** The props of each list that the group screen switches between. */
export interface GroupListProps {
  group: GroupDetail;
  /** Scrolls with the list, above its rows. */
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}
