import { type Archive, type Book, Desk } from '@/domain/booking/desk/desk';
import type { BookingEvent } from '@/domain/booking/events';
import type { BookingCollections } from '@/domain/booking/records';
import { passes } from '@/domain/filters';
import type { Identified } from '@/domain/stored-record';

/** The booking rules over memory, on a clock that can be set: for tests, and to make up a past. */
export class MemoryStudio {
  readonly books = new Map<Book, Map<string, Identified>>();
  readonly events: (BookingEvent & { at: Date })[] = [];

  readonly archive: Archive = {
    get: async (book, id) => this.get(book, id),
    find: async (book, filters) => this.all(book).filter((record) => passes(record, filters)),
  };

  constructor(public now: Date) {}

  all<B extends Book>(book: B): BookingCollections[B][] {
    return [...(this.books.get(book)?.values() ?? [])] as BookingCollections[B][];
  }

  get<B extends Book>(book: B, id: string): BookingCollections[B] | undefined {
    return this.books.get(book)?.get(id) as BookingCollections[B] | undefined;
  }

  add<B extends Book>(book: B, record: BookingCollections[B]): void {
    this.books.set(book, (this.books.get(book) ?? new Map()).set(record.id, record));
  }

  /** Like a transaction: an action that throws leaves nothing behind. */
  async act<Args extends unknown[], Result>(
    caller: Desk['caller'],
    action: (desk: Desk, ...args: Args) => Promise<Result>,
    ...args: Args
  ): Promise<Result> {
    const desk = new Desk(this.archive, caller, this.now);
    const result = await action(desk, ...args);
    for (const [book, records] of desk.changes) {
      for (const [id, record] of records) {
        if (record) this.add(book, record as BookingCollections[Book]);
        else this.books.get(book)?.delete(id);
      }
    }
    this.events.push(...desk.events.map((event) => ({ ...event, at: this.now })));
    return result;
  }
}
