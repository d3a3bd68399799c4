import * as z from 'zod';

import { eventSchema } from '@/models/apiParsing';

/** What a tap opens. An event travels with its notification, so that it also opens offline. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('event'), event: eventSchema }),
  z.object({ type: z.literal('feed') }),
  z.object({ type: z.literal('theaters') }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface AlertNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

export type PermissionStatus = 'granted' | 'denied';

export interface Notifier {
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  showNotification(notification: AlertNotification): Promise<void>;
  /** Also delivers the tap that launched the app. Returns a function that unsubscribes. */
  onTap(handler: (target: NotificationTarget) => void): () => void;
}
