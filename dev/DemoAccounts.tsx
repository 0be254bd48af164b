import { useMutation, useQuery } from '@tanstack/react-query';

import { Avatar, ListCard, ListRow, SectionHeader, Text } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import { signIn } from '@/store/auth';
import { showErrorToast } from '@/store/overlays';

import { apiUrl } from './apiUrl';

interface DemoAccount {
  label: string;
  displayName: string;
  email: string;
}

async function fetchJson<Body>(path: string, init?: RequestInit): Promise<Body> {
  const response = await fetch(`${apiUrl}${path}`, init);
  if (!response.ok) throw new Error(`path=${path} responded with status=${response.status}`);
  return response.json();
}

/** One-tap sign-in to the demo club that the server's dev entry seeds. */
export function DemoAccounts() {
  const accounts = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: () => fetchJson<DemoAccount[]>('/dev/accounts'),
    // The server is still seeding on its first start.
    refetchInterval: ({ state }) => !state.data && 1000,
  });
  const signInAs = useMutation({
    mutationFn: (email: string) =>
      fetchJson<Schemas['SignIn']>('/dev/sign-in', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email }),
      }),
    onSuccess: signIn,
    onError: showErrorToast,
  });

  if (!accounts.data) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        Waiting for the dev server at {apiUrl}
      </Text>
    );
  }
  return (
    <>
      <SectionHeader title="Try the demo club" />
      <ListCard>
        {accounts.data.map(({ label, displayName, email }) => (
          <ListRow
            key={email}
            title={label}
            subtitle={displayName}
            leading={<Avatar name={displayName} size={36} />}
            disabled={signInAs.isPending}
            onPress={() => signInAs.mutate(email)}
          />
        ))}
      </ListCard>
    </>
  );
}
