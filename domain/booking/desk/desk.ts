import { type Filter, passes } from '../../filters';
import { Refusal } from '../../refusal';
import type { Identified } from '../../stored-record';
import type { User } from '../../user';
import type { BookingEvent } from '../events';
import type { BookingCollections } from '../records';

export type Book = keyof BookingCollections;

/** Where the records are: a Firestore transaction, or memory. */
export interface Archive {
  get(book: Book, id: string): Promise<Identified | undefined>;
  find(book: Book, filters: Filter[]): Promise<Identified[]>;
}

export type Person = Pick<User, 'id' | 'name'>;

/**
 * One action's view of the schedule. It sees its own changes, and keeps them until the action has
 * succeeded, because a Firestore transaction cannot read after it has written.
 */
export class Desk {
  /** By book and id; null for a removed record. */
  readonly changes = new Map<Book, Map<string, Identified | null>>();
  readonly events: BookingEvent[] = [];
  private readonly reads = new Map<string, Promise<unknown>>();

  constructor(
    private readonly archive: Archive,
    readonly caller: Person & Pick<User, 'role'>,
    readonly now: Date,
  ) {}

  async get<B extends Book>(book: B, id: string): Promise<BookingCollections[B] | undefined> {
    const changed = this.changed(book);
    const record = changed.has(id)
      ? changed.get(id)
      : await this.once([book, id], () => this.archive.get(book, id));
    return (record ?? undefined) as BookingCollections[B] | undefined;
  }

  async require<B extends Book>(book: B, id: string): Promise<BookingCollections[B]> {
    const record = await this.get(book, id);
    if (!record) throw new Refusal('notFound');
    return record;
  }

  async find<B extends Book>(
    book: B,
    ...filters: Filter<keyof BookingCollections[B] & string>[]
  ): Promise<BookingCollections[B][]> {
    const stored = await this.once([book, filters], () => this.archive.find(book, filters));
    const changed = this.changed(book);
    return [
      ...stored.filter((record) => !changed.has(record.id)),
      ...[...changed.values()].filter((record) => record && passes(record, filters)),
    ] as BookingCollections[B][];
  }

  /** Reads once for many coming searches. `wide` must find all that they would. */
  async readAhead(book: Book, wide: Filter[], searches: Filter[][]): Promise<void> {
    const stored = await this.once([book, wide], () => this.archive.find(book, wide));
    for (const filters of searches)
      await this.once([book, filters], async () =>
        stored.filter((record) => passes(record, filters)),
      );
  }

  put<B extends Book>(book: B, record: BookingCollections[B]): BookingCollections[B] {
    this.changed(book).set(record.id, record);
    return record;
  }

  remove(book: Book, id: string): void {
    this.changed(book).set(id, null);
  }

  /** Nobody is told of their own doing, and a change to a whole series is one message. */
  tell(event: BookingEvent): void {
    if (event.userId === this.caller.id) return;
    const earlier = this.events.find(
      ({ kind, userId }) => kind === event.kind && userId === event.userId,
    );
    if (earlier) earlier.count = (earlier.count ?? 1) + 1;
    else this.events.push(event);
  }

  private changed(book: Book): Map<string, Identified | null> {
    const changed = this.changes.get(book) ?? new Map<string, Identified | null>();
    this.changes.set(book, changed);
    return changed;
  }

  private once<T>(question: unknown, read: () => Promise<T>): Promise<T> {
    const key = JSON.stringify(question);
    if (!this.reads.has(key)) this.reads.set(key, read());
    return this.reads.get(key) as Promise<T>;
  }
}
