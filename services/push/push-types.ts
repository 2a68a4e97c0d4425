import type { PushMessage, ScheduledMessage } from '@/domain/notifications/message';
import type { NotificationTopic } from '@/domain/notifications/records';

/** `askable` until the system will no longer put the question to the user. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface PushService {
  /** Asks the user for leave to notify them. */
  register(): Promise<'granted' | 'denied'>;
  send(userId: string, title: string, body: string): Promise<void>;
  /** Calls back once for each message to the signed-in user, until the result is called. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

/** The notifications of the phone or the browser. */
export interface Notifier {
  permission(): Promise<Permission>;
  ask: PushService['register'];
  /** Where a denial is undone. A page cannot open a browser's settings. */
  openSettings?: () => Promise<void>;
  nameChannels?: (names: Record<NotificationTopic, string>) => Promise<void>;
  /** Says whether the system showed it. */
  show(message: PushMessage): Promise<boolean>;
  /** Replaces all that was scheduled. A browser has no scheduler, and calls `onDue` while open. */
  schedule(messages: ScheduledMessage[], onDue?: (message: PushMessage) => void): Promise<void>;
  /** Reports taps, beginning with the one that started the app. */
  onTap(handler: (link: string) => void): () => void;
  /** Removes all that is scheduled or on show. */
  clear(): Promise<void>;
}
