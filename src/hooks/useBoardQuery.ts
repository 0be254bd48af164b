import { ApiError } from '@/services/api/errors';
import { reloadBoard } from '@/store/board/realtime';

import { useBoardSubscription, useBoardValue } from './useBoard';

const NETWORK_ERROR = new ApiError({ kind: 'network' });

/** The whole live board in the shape of a query, for `QueryScreen`. */
export function useBoardQuery(sessionId: string) {
  const { status, refusal } = useBoardSubscription(sessionId);
  return {
    data: useBoardValue(sessionId, (board) => board),
    error: refusal ?? (status === 'offline' ? NETWORK_ERROR : null),
    refetch: () => reloadBoard(sessionId),
  };
}
