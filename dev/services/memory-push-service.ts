import { INBOX_LINK, type PushMessage } from '@/domain/notifications/message';
import { newId } from '@/services/ids';
import { notifier } from '@/services/push/notifier';
import type { PushService } from '@/services/push/push-types';
import { useSession } from '@/services/session/session';

const waiting = new Map<string, PushMessage[]>();
const handlers = new Set<(message: PushMessage) => void>();

function deliver(): void {
  const { accountId } = useSession.getState();
  if (!accountId || handlers.size === 0) return;
  for (const message of waiting.get(accountId)?.splice(0) ?? [])
    handlers.forEach((handler) => handler(message));
}

/** Chosen by DENGE_PUSH_SERVICE=dev/services/memory-push-service. Nothing leaves the device. */
export const pushService: PushService = {
  register: () => notifier.ask(),

  async send(userId, title, body) {
    const message: PushMessage = { id: newId(), topic: 'classes', title, body, link: INBOX_LINK };
    waiting.set(userId, [...(waiting.get(userId) ?? []), message]);
    deliver();
  },

  onReceive(handler) {
    handlers.add(handler);
    deliver();
    return () => handlers.delete(handler);
  },
};
