import { useMutation } from '@tanstack/react-query';

import { callApi, type Api, type ApiResult } from '@/services/api/client';
import { isRefusal } from '@/services/api/errors';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';
import { confirmAction, showErrorToast, showToast, type ConfirmOptions } from '@/store/overlays';

export function refetchClubQueries() {
  return Promise.all(
    [queryKeys.groups, queryKeys.sessions].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

/**
 * A write to a group or a session. It stays pending until the visible queries show its result.
 * `onSuccess` runs before they refetch, so it can leave a screen whose resource is gone.
 */
export function useClubMutation<Variables, Data>(
  sendRequest: (api: Api, variables: Variables) => Promise<ApiResult<Data>>,
  onSuccess?: (data: Data, variables: Variables) => void,
) {
  return useMutation({
    mutationFn: (variables: Variables) => callApi((api) => sendRequest(api, variables)),
    async onSuccess(data, variables) {
      onSuccess?.(data, variables);
      await refetchClubQueries();
    },
    onError(error) {
      // A refusal usually means that the screen is out of date.
      if (isRefusal(error)) void refetchClubQueries();
    },
  });
}

interface ClubAction {
  /** Asked first; declining it sends nothing. */
  confirmation?: ConfirmOptions;
  request: (api: Api) => Promise<ApiResult<unknown>>;
  successMessage?: string;
  onSuccess?: () => void;
}

/** Runs the write of a button or a menu item, and reports its outcome in a toast. */
export function useClubAction() {
  const { mutateAsync, isPending } = useClubMutation(
    (api, { request }: ClubAction) => request(api),
    (_data, { successMessage, onSuccess }) => {
      if (successMessage) showToast(successMessage);
      onSuccess?.();
    },
  );

  async function runAction(action: ClubAction) {
    if (action.confirmation && !(await confirmAction(action.confirmation))) return;
    await mutateAsync(action).catch(showErrorToast);
  }

  return { isPending, runAction };
}
