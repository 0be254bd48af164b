import { and, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema.js';
import { describeError } from '../../errors.js';

interface Push {
  userIds: string[];
  setting: 'isSessionPushEnabled' | 'isTurnPushEnabled';
  title: string;
  body: string;
}

async function deliverPush({ database, pushSender }: Context, push: Push): Promise<void> {
  if (!pushSender) return;
  const recipients = await database
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, push.userIds), users[push.setting], isNotNull(users.authId)));
  if (recipients.length === 0) return;
  await pushSender.send(
    recipients.map(({ id }) => id),
    push.title,
    push.body,
  );
}

/** Sends in the background to the users whose `setting` is on. A failure is only logged. */
export function sendPush(context: Context, push: Push): void {
  deliverPush(context, push).catch((error: unknown) => {
    context.logger.warn(describeError(error), 'Sending a push failed');
  });
}
