import { useClubAction } from './useClubMutation';

/** Signs players up for a session, takes them off it and checks them in. */
export function useAttendance(sessionId: string) {
  const { runAction, isPending } = useClubAction();
  const getParams = (userId: string) => ({ path: { sessionId, userId } });

  return {
    isPending,
    addAttendee: (userId: string, successMessage?: string) =>
      runAction({
        request: (api) =>
          api.PUT('/sessions/{sessionId}/attendees/{userId}', { params: getParams(userId) }),
        successMessage,
      }),
    removeAttendee: (userId: string, successMessage?: string) =>
      runAction({
        request: (api) =>
          api.DELETE('/sessions/{sessionId}/attendees/{userId}', { params: getParams(userId) }),
        successMessage,
      }),
    setCheckedIn: (userId: string, checkedIn: boolean) =>
      runAction({
        request: (api) =>
          api.PUT('/sessions/{sessionId}/attendees/{userId}/check-in', {
            params: getParams(userId),
            body: { checkedIn },
          }),
      }),
    checkInAll: () =>
      runAction({
        request: (api) =>
          api.POST('/sessions/{sessionId}/check-in-all', { params: { path: { sessionId } } }),
      }),
  };
}
