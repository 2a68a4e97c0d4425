import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { type Holding, PERSONAL_DATA } from '@/domain/account/personal-data';
import { fromDocument, SCHEMA_VERSION } from '@/domain/stored-record';

import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';

export interface Held extends Holding {
  name: string;
  found: QueryDocumentSnapshot[];
}

export function findPersonalRecords(userId: string): Promise<Held[]> {
  const table: Record<string, Holding[]> = PERSONAL_DATA;
  return Promise.all(
    Object.entries(table).flatMap(([name, holdings]) =>
      holdings.map(async (holding) => {
        const field = holding.by === 'id' ? FieldPath.documentId() : holding.by;
        const { docs } = await db.collection(name).where(field, '==', userId).get();
        return { ...holding, name, found: docs };
      }),
    ),
  );
}

export const exportMyData: Handler<'exportMyData'> = async (_input, { caller, now }) => {
  const own = (await findPersonalRecords(caller.id)).filter(({ foreign }) => !foreign);
  const records = Object.fromEntries(
    own.map(({ name, found }) => [name, found.map((one) => fromDocument(one.id, one.data()))]),
  );
  const file = { schemaVersion: SCHEMA_VERSION, exportedAt: now, records };
  return { json: JSON.stringify(file, null, 2) };
};
