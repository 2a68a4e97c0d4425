import { PROJECT_ID } from '@/dev/stack/settings';

import { urlOf } from '../support/emulators';

const describeIndex = (collection, fields) =>
  `${collection}: ${fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`)
    .join(', ')}`;

test('firestore.indexes.json covers every query that the emulator has run', async () => {
  const project = `projects/${PROJECT_ID}`;
  const usage = await fetch(
    `${urlOf('firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const needed = (await usage.json()).reports.map(({ index }) =>
    describeIndex(index.name.split('/').at(-3), index.fields),
  );
  const declared = require('@/firestore.indexes.json').indexes.map((index) =>
    describeIndex(index.collectionGroup, index.fields),
  );

  expect(needed.length).toBeGreaterThan(30);
  expect(needed.filter((index) => !declared.includes(index))).toEqual([]);
});
