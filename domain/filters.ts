type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export type Filter<Field extends string = string> = [Field, Operator, unknown];

/** The most values that Firestore takes in an `in` filter. */
export const IDS_PER_QUERY = 30;

const plain = (value: unknown): unknown => (value instanceof Date ? value.getTime() : value);

const TESTS: Record<Operator, (value: never, wanted: never) => boolean> = {
  '==': (value: unknown, wanted: unknown) => value === wanted,
  '<': (value: number, wanted: number) => value < wanted,
  '<=': (value: number, wanted: number) => value <= wanted,
  '>': (value: number, wanted: number) => value > wanted,
  '>=': (value: number, wanted: number) => value >= wanted,
  in: (value: unknown, wanted: unknown[]) => wanted.includes(value),
  'array-contains': (value: unknown[], wanted: unknown) => value.includes(wanted),
};

/** Whether Firestore would find this record: for writes that it has not seen yet. */
export function passes<T>(record: T, filters: readonly Filter[]): boolean {
  return filters.every(([field, operator, wanted]) =>
    TESTS[operator](plain(record[field as keyof T]) as never, plain(wanted) as never),
  );
}
