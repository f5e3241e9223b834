import * as z from 'zod';
import {
  coordinatesSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../schemas.js';

export const NOTIFICATION_TYPES = ['report', 'offer', 'handoff', 'booking', 'hosting', 'account'];

const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);

const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  refId: idSchema,
  title: z.string(),
  body: z.string(),
  position: coordinatesSchema.nullable().describe('The public position of a report or an offer'),
  isRead: z.boolean(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

export const inboxSchema = createListSchema(notificationSchema).extend({
  unreadCount: z.int().nullable().describe('Of the whole inbox. Null after the first page'),
});

export const markReadSchema = z.object({
  refId: idSchema.optional().describe('Limits the change to the notifications about this subject'),
});

export const savePositionSchema = coordinatesSchema.extend({
  isPinned: z.boolean().optional().describe('Without it, a pinned position stays as it is'),
});

export const notificationSettingsSchema = z.object({
  enabledTypes: z.record(notificationTypeSchema, z.boolean()),
  savedPosition: coordinatesSchema.extend({ isPinned: z.boolean() }).nullable(),
  pushToken: z.string().nullable().describe('The token stored for this sign-in'),
});

export const updateNotificationSettingsSchema = z.object({
  enabledTypes: z.partialRecord(notificationTypeSchema, z.boolean()),
});

export const pushTokenSchema = z.object({
  pushToken: createTextSchema({ minLength: 1, maxLength: 512 }),
});
