export const ACTORS = ['signedOut', 'owner', 'otherMember', 'instructor', 'admin'] as const;
export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;

type Actor = (typeof ACTORS)[number];

export const EVERY_USER: Actor[] = ['owner', 'otherMember', 'instructor', 'admin'];

/** Who may do what to one document. Each actor's uid is its name; whatever is not listed is denied. */
export interface Row {
  collection: string;
  /** Tells two rows of one collection apart. */
  about?: string;
  id?: string;
  record: Record<string, unknown>;
  /** The fields of `record` that a list filters by. */
  listBy?: string[];
  /** A valid update; by default the record is written back as it is. */
  change?: Record<string, unknown>;
  /** `read` is get and list; `write` is create, update and delete. */
  allow: Partial<Record<(typeof OPERATIONS)[number] | 'read' | 'write', Actor[]>>;
  /** Fields that the owner may neither create it with nor change it to. */
  forged?: Record<string, unknown>[];
}
