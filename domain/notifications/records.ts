export type NotificationTopic = 'classes' | 'news';

/** One line of a user's inbox, already in their language. */
export interface InboxNotification {
  id: string;
  userId: string;
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The app path that a tap opens, such as `/classes/abc`. */
  link: string;
  /** The other person named in the text, so that it can go when their account does. */
  aboutUserId: string | null;
  read: boolean;
  createdAt: Date;
}

/** An e-mail that waits to be sent. */
export interface QueuedMail {
  id: string;
  userId: string;
  subject: string;
  body: string;
  createdAt: Date;
}

export interface NotificationCollections {
  notifications: InboxNotification;
  mailQueue: QueuedMail;
}
