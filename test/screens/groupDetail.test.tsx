import { act, fireEvent, screen } from '@testing-library/react-native';

import type { GroupDetail } from '@/services/api/types';
import { buildGroupDetail, buildMember } from '@test/buildClub';
import { buildPlayer } from '@test/buildUser';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { respondWithError, type ApiStubs } from '@test/stubApi';

function renderGroup(overrides?: Partial<GroupDetail>, api?: ApiStubs) {
  return renderRoute('/group/group-1', {
    api: {
      'GET /groups/group-1': buildGroupDetail(overrides),
      'GET /groups/group-1/sessions': { items: [], nextOffset: null },
      ...api,
    },
  });
}

test("a member sees none of a leader's controls", async () => {
  await renderGroup({ role: 'member', inviteCode: null });
  await screen.findByText('No sessions yet');

  expect(screen.queryByText(/Invite code|New session|Guests/)).toBeNull();
});

test('a leader promotes a member', async () => {
  const route = 'PUT /groups/group-1/members/user-omar/role';
  const { api } = await renderGroup({}, { [route]: {} });
  await pressControl('Members', 'radio');
  await pressControl(/Omar/);

  await pressControl('Make co-leader');

  expect(api.getBodies(route)).toEqual([{ role: 'coleader' }]);
});

test('a co-leader has no menu for another co-leader', async () => {
  await renderGroup({
    role: 'coleader',
    members: [buildMember('Elena', 'coleader'), buildMember('Omar', 'coleader')],
  });

  await pressControl('Members', 'radio');

  expect(screen.getByText('Omar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Omar/ })).toBeNull();
});

test('a cancelled confirmation removes nobody', async () => {
  const { api } = await renderGroup();
  await pressControl('Members', 'radio');
  await pressControl(/Omar/);
  await pressControl('Remove from group');

  await pressControl('Cancel');

  expect(api.getBodies('DELETE /groups/group-1/members/user-omar')).toEqual([]);
});

test('the member search ignores case and accents', async () => {
  const members = ['Chloé', ...Array.from({ length: 12 }, (_, index) => `Player${index}`)];
  await renderGroup({ members: members.map((name) => buildMember(name)) });
  await pressControl('Members', 'radio');

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'CHLOE');

  expect(screen.getAllByText(/Chloé|Player/)).toEqual([screen.getByText('Chloé')]);
});

test('the owner is told why they cannot leave', async () => {
  await renderGroup();

  await pressControl('More options');

  expect(screen.getByRole('button', { name: 'Leave group' })).toBeDisabled();
  expect(screen.getByText(/Transfer ownership or delete/)).toBeOnTheScreen();
});

test('a leader renames a guest', async () => {
  const route = 'PUT /groups/group-1/guests/user-tom';
  const guest = buildPlayer('Tom', { kind: 'guest' });
  const { api } = await renderGroup({ guests: [guest] }, { [route]: guest });
  await pressControl('Guests', 'radio');
  await pressControl(/Tom/);
  await pressControl('Edit guest');
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Tom Hughes');

  await pressControl('Save');

  expect(api.getBodies(route)).toEqual([
    { displayName: 'Tom Hughes', gender: 'unspecified', grade: 'C' },
  ]);
});

test('losing membership replaces the cached group', async () => {
  const { api } = await renderGroup();
  await screen.findByText('K7M2QX');

  api.stubs['GET /groups/group-1'] = respondWithError(403, 'NOT_A_MEMBER');
  await act(() => jest.advanceTimersByTimeAsync(11_000));

  expect(screen.getByText(/not a member of this group/)).toBeOnTheScreen();
  expect(screen.queryByText('K7M2QX')).toBeNull();
});
