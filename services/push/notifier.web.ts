import type { Notifier, Permission } from './push-types';

/** A timer set for longer than this fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const tapHandlers = new Set<(link: string) => void>();
const shown: Notification[] = [];
const dueTimesByTimerId = new Map<ReturnType<typeof setTimeout>, number>();

function cancelTimersDueAfter(timestamp: number): void {
  for (const [timerId, dueTime] of dueTimesByTimerId) {
    if (dueTime <= timestamp) continue;
    clearTimeout(timerId);
    dueTimesByTimerId.delete(timerId);
  }
}

function permission(): Permission {
  // Safari on an iPhone has no notifications for a page.
  const answer = globalThis.Notification?.permission ?? 'denied';
  return answer === 'default' ? 'askable' : answer;
}

/** The browser speaks only for a tab that is out of sight. In view, the app shows a toast. */
export const notifier: Notifier = {
  permission: async () => permission(),

  ask: async () => ((await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied'),

  async show({ id, title, body, link }) {
    if (!document.hidden || permission() !== 'granted') return false;
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      tapHandlers.forEach((handler) => handler(link));
    });
    shown.push(notification);
    return true;
  },

  async schedule(messages, onDue) {
    const now = Date.now();
    // An overdue timer may not have fired yet after a system sleep, and `messages` omits it.
    cancelTimersDueAfter(now);
    for (const message of messages) {
      const dueTime = message.at.getTime();
      if (dueTime - now > LONGEST_TIMER_MS) continue;
      const timerId = setTimeout(() => onDue?.(message), dueTime - now);
      dueTimesByTimerId.set(timerId, dueTime);
    }
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },

  async clear() {
    cancelTimersDueAfter(-Infinity);
    shown.splice(0).forEach((notification) => notification.close());
  },
};
