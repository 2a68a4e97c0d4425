import sortBy from 'lodash/sortBy';

import type { ErrorCode } from '@/domain/error-codes';
import { Refusal } from '@/domain/refusal';

import { takeTurns } from './in-turn';
import { joinLane, type Lane, laneKeyOf, leaveLane, withRefusal } from './lane';
import type { OutboxItem, Write } from './write';

/** Failures that say nothing about the write itself. */
const PASSING: readonly ErrorCode[] = ['offline', 'unreachable', 'signedOut'];
const RETRY_MS = { first: 2000, longest: 60_000 };

/** All that the queue knows of the device and the server. */
export interface QueuePorts {
  load: () => Promise<OutboxItem[]>;
  /** An empty lane is removed. */
  store: (key: string, lane: Lane) => Promise<void>;
  canSend: () => boolean;
  /** Rejects with a `Refusal`. It may be given the same item again, if a reply was lost. */
  send: (item: OutboxItem) => Promise<void>;
  onDelivered: (item: OutboxItem) => void;
  onChange: (state: QueueState) => void;
}

export interface QueueState {
  /** The writes that the server has not taken yet, oldest first. */
  items: OutboxItem[];
  /** The device's store failed the last time it was used. */
  storeFailed: boolean;
}

/** One account's unsent writes. Those to one document go in order; documents never wait for each other. */
export class Queue {
  /** Undefined until the device's store has been read. */
  private items: OutboxItem[] | undefined;
  private sequence = 0;
  private closed = false;
  private readonly inTurn = takeTurns();
  private readonly sending = new Set<string>();
  private readonly pauses = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failures = new Map<string, number>();

  constructor(private readonly ports: QueuePorts) {}

  /** Reads what an earlier run left, if that is still to do, and sends all that can go now. */
  async flush(): Promise<void> {
    await this.withStore(async (items) => items);
    for (const key of this.failures.keys()) this.resume(key);
    this.sendAll();
  }

  /** Resolves once the write is safe on the device. With `holdMs` it stays there for that long. */
  async add(write: Write, holdMs = 0): Promise<void> {
    const key = laneKeyOf(write);
    if (holdMs > 0) {
      this.failures.delete(key);
      this.pause(key, holdMs);
    }
    await this.change(write, (lane) => joinLane(lane, { ...write, sequence: ++this.sequence }));
    if (holdMs === 0) this.resume(key);
    this.sendAll();
  }

  async retry(item: OutboxItem): Promise<void> {
    await this.change(item, (lane) => withRefusal(lane, item, undefined));
    this.sendAll();
  }

  discard(item: OutboxItem): Promise<void> {
    return this.change(item, (lane) => leaveLane(lane, item));
  }

  /** What is under way stays stored whatever its reply, and goes again when the account is back. */
  close(): void {
    this.closed = true;
    this.pauses.forEach((timer) => clearTimeout(timer));
  }

  private withStore(work: (items: OutboxItem[]) => Promise<OutboxItem[]>): Promise<void> {
    if (this.closed) return Promise.reject(new Refusal('signedOut'));
    return this.inTurn(async () => {
      try {
        this.items ??= sortBy(await this.ports.load(), 'sequence');
        this.sequence = Math.max(this.sequence, this.items.at(-1)?.sequence ?? 0);
        this.items = await work(this.items);
      } catch (cause) {
        this.report(true);
        throw Object.assign(new Refusal('deviceStoreFailed'), { cause });
      }
      this.report(false);
    });
  }

  private report(storeFailed: boolean): void {
    if (!this.closed) this.ports.onChange({ items: this.items ?? [], storeFailed });
  }

  /** The device has a change before the screen does. */
  private change(write: Write, edit: (lane: Lane) => Lane): Promise<void> {
    const key = laneKeyOf(write);
    return this.withStore(async (items) => {
      const lane = edit(items.filter((item) => laneKeyOf(item) === key));
      await this.ports.store(key, lane);
      return sortBy([...items.filter((item) => laneKeyOf(item) !== key), ...lane], 'sequence');
    });
  }

  private sendAll(): void {
    if (this.closed || !this.ports.canSend()) return;
    for (const item of this.items ?? []) {
      const key = laneKeyOf(item);
      if (!item.refusal && !this.sending.has(key) && !this.pauses.has(key)) void this.attempt(item);
    }
  }

  private async attempt(item: OutboxItem): Promise<void> {
    const key = laneKeyOf(item);
    this.sending.add(key);
    try {
      await this.deliver(item);
      this.failures.delete(key);
    } catch {
      this.backOff(key);
    }
    this.sending.delete(key);
    this.sendAll();
  }

  /** Resolves once the server's yes or no is stored. */
  private async deliver(item: OutboxItem): Promise<void> {
    const refusal = await this.ports.send(item).catch((reason: Refusal) => reason);
    if (this.closed) return;
    if (refusal && PASSING.includes(refusal.code)) throw refusal;
    if (refusal) return this.change(item, (lane) => withRefusal(lane, item, refusal.code));
    this.ports.onDelivered(item);
    return this.discard(item);
  }

  private backOff(key: string): void {
    if (this.closed || this.pauses.has(key)) return;
    const failures = this.failures.get(key) ?? 0;
    this.failures.set(key, failures + 1);
    this.pause(key, Math.min(RETRY_MS.first * 2 ** failures, RETRY_MS.longest));
  }

  private pause(key: string, ms: number): void {
    this.resume(key);
    const timer = setTimeout(() => {
      this.resume(key);
      this.sendAll();
    }, ms);
    this.pauses.set(key, timer);
  }

  private resume(key: string): void {
    clearTimeout(this.pauses.get(key));
    this.pauses.delete(key);
  }
}
