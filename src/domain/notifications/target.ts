import { z } from 'zod';

/** Each kind is also the key of its setting and the id of its Android channel. */
export const NOTIFICATION_KINDS = ['closingBell', 'debtAlerts', 'weeklySummary'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a notification is about. The system stores it and hands it back on a tap. */
export const notificationTargetSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS),
  /** The start of the day on which it is due, before any delay by quiet hours. */
  day: z.number(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
