import { describe, expect, it } from 'vitest';
import { transitionDueSessions } from '../../src/modules/session/session.jobs.js';
import { startTestServer } from '../support/server.js';
import { TestSession, type SessionOptions } from '../support/session.js';

const server = await startTestServer();
const { clock } = server;

function createWeeklySession(options: SessionOptions = {}) {
  return TestSession.create(server, { isRepeatedWeekly: true, players: 0, ...options });
}

async function listPublishedSessions(session: TestSession) {
  const { items } = await session.call('listSessions', { period: 'upcoming' });
  return items.filter(({ status }) => status === 'published');
}

describe('a weekly session', () => {
  it('keeps 22:00 to 00:30 local time across a daylight-saving change', async () => {
    clock.set('2030-03-26T12:00:00Z');
    const session = await createWeeklySession({
      timeZone: 'Europe/London',
      startsAt: '2030-03-26T22:00:00Z',
      endsAt: '2030-03-27T00:30:00Z',
    });
    expect(await listPublishedSessions(session)).toMatchObject([
      { startsAt: '2030-04-02T21:00:00.000Z', endsAt: '2030-04-02T23:30:00.000Z' },
    ]);
  });

  it('publishes its next occurrence without the attendees', async () => {
    const session = await createWeeklySession({ players: 1 });
    expect(await listPublishedSessions(session)).toMatchObject([
      { attendeeCount: 0, isRepeatedWeekly: true, venue: session.form.venue },
    ]);
  });

  it('publishes one occurrence when two processes start it at once', async () => {
    const session = await createWeeklySession({ status: 'published' });
    clock.set(session.form.startsAt);
    await Promise.all([
      transitionDueSessions(server.context),
      transitionDueSessions(server.context),
    ]);
    expect(await listPublishedSessions(session)).toHaveLength(1);
  });

  it('publishes no second occurrence when a form opened before the start is saved', async () => {
    const session = await createWeeklySession();
    await session.update({ isRepeatedWeekly: true, venue: 'Small hall' });
    expect(await listPublishedSessions(session)).toHaveLength(1);
  });

  it('starts to repeat when that is switched on while it is live', async () => {
    const session = await createWeeklySession({ isRepeatedWeekly: false });
    await session.update({ isRepeatedWeekly: true });
    expect(await listPublishedSessions(session)).toHaveLength(1);
  });

  it('passes on a selectionMode that is chosen on the board', async () => {
    const session = await createWeeklySession();
    await session.call('updateBoardSettings', { body: { selectionMode: 'minimizeRepeats' } });
    expect(await listPublishedSessions(session)).toMatchObject([
      { selectionMode: 'minimizeRepeats' },
    ]);
  });

  it('passes on a selectionMode that is chosen in the editor', async () => {
    const session = await createWeeklySession();
    await session.update({ selectionMode: 'minimizeRepeats' });
    expect(await listPublishedSessions(session)).toMatchObject([
      { selectionMode: 'minimizeRepeats' },
    ]);
  });

  it('skips the weeks that passed during downtime', async () => {
    const session = await createWeeklySession({ status: 'published', timeZone: 'UTC' });
    const startsAt = clock.getTimeAfter({ weeks: 3, hours: 1 }).toISOString();
    clock.advance({ days: 16 });
    await transitionDueSessions(server.context);
    expect(await listPublishedSessions(session)).toMatchObject([{ startsAt }]);
  });

  it.each([
    { stopsRepeating: false, expectedCount: 1 },
    { stopsRepeating: true, expectedCount: 0 },
  ])(
    'leaves $expectedCount occurrences when cancelled with stopsRepeating=$stopsRepeating',
    async ({ stopsRepeating, expectedCount }) => {
      const session = await createWeeklySession({ status: 'published' });
      await session.call('cancelSession', { body: { stopsRepeating } });
      expect(await listPublishedSessions(session)).toHaveLength(expectedCount);
    },
  );
});
