import { z } from 'zod';
import { genderSchema, gradeSchema } from '../common.schema.js';
import { playerSchema } from '../player/player.schema.js';

export const notificationSettingsSchema = z
  .object({ isSessionPushEnabled: z.boolean(), isTurnPushEnabled: z.boolean() })
  .meta({ id: 'NotificationSettings' });

/** The signed-in user's own account; the only response that holds an email address. */
export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    isProfileComplete: z.boolean(),
    displayName: z.string().nullable(),
    gender: genderSchema,
    grade: gradeSchema.nullable(),
    rating: z.number(),
    premiumUntil: z.date().nullable(),
    isPremium: z.boolean(),
    ...notificationSettingsSchema.shape,
    createdAt: z.date(),
  })
  .meta({ id: 'User' });

export const deletionPreviewSchema = z
  .object({
    /** A group whose `successor` is null is deleted with the account. */
    ownedGroups: z.array(
      z.object({ id: z.string(), name: z.string(), successor: playerSchema.nullable() }),
    ),
  })
  .meta({ id: 'DeletionPreview' });

export type User = z.infer<typeof userSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
