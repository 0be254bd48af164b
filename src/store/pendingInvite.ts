import * as v from 'valibot';
import { create } from 'zustand';

import { createStoredValue } from '@/services/storage';

/** The code of an opened invite link. It is stored because sign-in sends the user to their mail app. */
export const usePendingInvite = create<{ inviteCode: string | null }>(() => ({ inviteCode: null }));

const storedInviteCode = createStoredValue('pendingInvite', { version: 1, schema: v.string() });

export async function restorePendingInvite() {
  const storedCode = await storedInviteCode.read();
  usePendingInvite.setState(({ inviteCode }) => ({ inviteCode: inviteCode ?? storedCode }));
}

export async function setPendingInvite(inviteCode: string | null) {
  usePendingInvite.setState({ inviteCode });
  await (inviteCode === null ? storedInviteCode.remove() : storedInviteCode.write(inviteCode));
}
