import type { CollectionName } from '@/domain/collections';
import type { ErrorCode } from '@/domain/error-codes';

export type Write = {
  collection: CollectionName;
  id: string;
  /** MediaStore paths. Those that `fields` name are uploaded first; the rest are erased afterwards. */
  pictures?: string[];
} & ({ kind: 'set' | 'update'; fields: Record<string, unknown> } | { kind: 'delete' });

export type OutboxItem = Write & {
  /** Rises with each item, and orders them after a restart. */
  sequence: number;
  /** Set once the server has said no. */
  refusal?: ErrorCode;
};
