import { findFallbackEntry } from './fallback-entry';

function createPackageQuery(minEndDate, overrides = {}) {
  const where = [
    ['memberId', '==', 'elif'],
    ['endDate', '>=', minEndDate],
  ];
  return { collection: 'packages', where, orderBy: ['endDate', 'asc'], ...overrides };
}

function createEntry(source, { records = [], updatedAt = new Date(0) } = {}) {
  return { source, records, updatedAt };
}

const TODAYS_QUERY = createPackageQuery('2027-03-02');

test.each([
  ['date string', '2027-03-01', '2027-03-02'],
  ['Date', new Date('2027-03-01'), new Date('2027-03-02')],
])(
  'a query falls back to an earlier lower bound of type %s',
  (_type, cachedBound, requestedBound) => {
    const entry = createEntry(createPackageQuery(cachedBound));

    expect(findFallbackEntry([entry], createPackageQuery(requestedBound))).toBe(entry);
  },
);

test('the most recently updated entry is preferred', () => {
  const olderEntry = createEntry(createPackageQuery('2027-02-28'), { updatedAt: new Date(1) });
  const newerEntry = createEntry(createPackageQuery('2027-03-01'), { updatedAt: new Date(2) });

  expect(findFallbackEntry([olderEntry, newerEntry], TODAYS_QUERY)).toBe(newerEntry);
});

test.each([
  ['a later lower bound', createPackageQuery('2027-03-03')],
  ['another collection', createPackageQuery('2027-03-01', { collection: 'installments' })],
  ['a limit', createPackageQuery('2027-03-01', { limit: 1 })],
  [
    'another member',
    createPackageQuery('2027-03-01', {
      where: [
        ['memberId', '==', 'mert'],
        ['endDate', '>=', '2027-03-01'],
      ],
    }),
  ],
])('a query does not fall back to one with %s', (_difference, cachedSource) => {
  expect(findFallbackEntry([createEntry(cachedSource)], TODAYS_QUERY)).toBeUndefined();
});

test('a date range does not fall back to an earlier range', () => {
  const createRangeQuery = (startDate, endDate) => ({
    collection: 'payments',
    where: [
      ['date', '>=', startDate],
      ['date', '<', endDate],
    ],
  });
  const entry = createEntry(createRangeQuery('2027-03-01', '2027-03-08'));

  expect(findFallbackEntry([entry], createRangeQuery('2027-03-08', '2027-03-15'))).toBeUndefined();
});

test('a document falls back to a list that includes it', () => {
  const entry = createEntry(TODAYS_QUERY, { records: [{ id: 'mat-10' }] });

  expect(findFallbackEntry([entry], { collection: 'packages', id: 'mat-10' })).toBe(entry);
});

test('a document does not fall back to a list without it', () => {
  const entry = createEntry(TODAYS_QUERY, { records: [{ id: 'mat-10' }] });

  expect(findFallbackEntry([entry], { collection: 'packages', id: 'yoga-8' })).toBeUndefined();
});
