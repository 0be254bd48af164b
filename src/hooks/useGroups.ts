import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/services/api/client';
import type { GroupDetail, GroupForm } from '@/services/api/types';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';

import { useClubMutation } from './useClubMutation';
import { useFocusedPolling } from './useFocusedPolling';

export function useGroups() {
  return useQuery({
    queryKey: queryKeys.groups,
    queryFn: () => callApi((api) => api.GET('/groups')),
    ...useFocusedPolling(),
  });
}

export function useGroup(groupId: string) {
  return useQuery({
    queryKey: queryKeys.group(groupId),
    queryFn: () =>
      callApi((api) => api.GET('/groups/{groupId}', { params: { path: { groupId } } })),
    ...useFocusedPolling(),
  });
}

type GroupHandler = (group: GroupDetail) => void;

function cacheGroupBefore(onSuccess: GroupHandler): GroupHandler {
  return (group) => {
    queryClient.setQueryData(queryKeys.group(group.id), group);
    onSuccess(group);
  };
}

/** Updates the group with `groupId`, or creates one when it is undefined. */
export function useSaveGroup(groupId: string | undefined, onSuccess: GroupHandler) {
  return useClubMutation(
    (api, body: GroupForm) =>
      groupId
        ? api.PUT('/groups/{groupId}', { params: { path: { groupId } }, body })
        : api.POST('/groups', { body }),
    cacheGroupBefore(onSuccess),
  );
}

export function useJoinGroup(onSuccess: GroupHandler) {
  return useClubMutation(
    (api, inviteCode: string) => api.POST('/groups/join', { body: { inviteCode } }),
    cacheGroupBefore(onSuccess),
  );
}
