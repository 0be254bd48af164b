import { describe, expect, it, vi } from 'vitest';
import { TestGroup } from '../support/group.js';
import { startTestServer } from '../support/server.js';
import { TestSession, type SessionOptions } from '../support/session.js';

const server = await startTestServer();

async function createAnnouncedSession(options: SessionOptions = {}) {
  const group = await TestGroup.create(server);
  const member = await group.addMember();
  const session = await TestSession.create(server, {
    group,
    status: 'published',
    players: 0,
    ...options,
  });
  server.clock.advance({ seconds: 1 });
  const listTypes = async () =>
    (await member.call('listAnnouncements')).items.map(({ type }) => type);
  return { group, member, session, listTypes };
}

describe('the inbox', () => {
  it('receives a published session', async () => {
    const { member, session } = await createAnnouncedSession();
    expect(await member.call('listAnnouncements')).toMatchObject({
      unreadCount: 1,
      items: [{ type: 'published', sessionId: session.id, groupName: 'Tuesday Shuttlers' }],
    });
  });

  it.each([
    { venue: 'Small hall' },
    { capacity: 12 },
    { courts: [3] },
    { targetPoints: 15 as const },
  ])('receives the edit %j', async (fields) => {
    const { session, listTypes } = await createAnnouncedSession();
    await session.update(fields);
    expect(await listTypes()).toEqual(['changed', 'published']);
  });

  it('receives a cancellation', async () => {
    const { session, listTypes } = await createAnnouncedSession();
    await session.call('cancelSession', { body: { stopsRepeating: false } });
    expect(await listTypes()).toEqual(['cancelled', 'published']);
  });

  it('receives nothing for a save without a change', async () => {
    const { session, listTypes } = await createAnnouncedSession();
    await session.update({});
    expect(await listTypes()).toEqual(['published']);
  });

  it('receives nothing for a draft', async () => {
    const { session, listTypes } = await createAnnouncedSession({ status: 'draft' });
    await session.update({ venue: 'Small hall' });
    expect(await listTypes()).toEqual([]);
  });

  it('marks as read only what the user has seen', async () => {
    const { member, session } = await createAnnouncedSession();
    const { items } = await member.call('listAnnouncements');
    await session.update({ venue: 'Small hall' });
    await member.call('markAnnouncementsRead', { body: { until: items[0]?.createdAt } });
    expect((await member.call('listAnnouncements')).unreadCount).toBe(1);
  });

  it('hides a group from a removed member', async () => {
    const { group, member } = await createAnnouncedSession();
    await group.call('removeMember', { userId: member.id });
    expect(await member.call('listAnnouncements')).toMatchObject({ items: [], unreadCount: 0 });
  });

  it('signals a new entry to an open socket', async () => {
    const { member, session } = await createAnnouncedSession();
    await member.connect();
    await session.update({ venue: 'Small hall' });
    await expect
      .poll(() => member.listPayloads('announcement'))
      .toEqual([{ sessionId: session.id }]);
  });
});

describe('the push', () => {
  it("gives the time in the session's zone to members whose toggle is on", async () => {
    const group = await TestGroup.create(server);
    const member = await group.addMember();
    const mutedMember = await group.addMember();
    const body = { isSessionPushEnabled: false, isTurnPushEnabled: true };
    await mutedMember.call('updateNotificationSettings', { body });
    await TestSession.create(server, {
      group,
      players: 0,
      timeZone: 'Asia/Seoul',
      startsAt: '2030-02-05T10:00:00Z',
      endsAt: '2030-02-05T12:00:00Z',
    });
    await expect
      .poll(() => server.pushSender.messages)
      .toContainEqual({
        userIds: [member.id],
        title: 'Tuesday Shuttlers: new session',
        body: 'Tue 5 Feb, 19:00 at Riverside Hall',
      });
  });

  it('loses no announcement when the sender fails', async () => {
    const send = vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('unreachable'));
    const { listTypes } = await createAnnouncedSession();
    await expect.poll(() => server.logLines.join()).toContain('Sending a push failed');
    send.mockRestore();
    expect(await listTypes()).toEqual(['published']);
  });
});
