import sortBy from 'lodash/sortBy';

import { sortNameFor } from './sort-name';

const sorted = (names) => sortBy(names, (name) => sortNameFor({ name, email: 'z@example.com' }));

test('names sort by the Turkish alphabet, whatever their case, with the nameless last', () => {
  const names = [
    ...['Ali', 'Ali Can', 'Alican', 'Cüneyt', 'Çağla', 'çiğdem', 'Dogu', 'Doğan', 'Émile', 'Hüma'],
    ...['Işıl', 'İpek', 'irem', 'Ozan', 'Ömer', 'Suna', 'Şebnem', 'Uzay', 'Ümit', 'Zeynep', ''],
  ];
  expect(sorted([...names].reverse())).toEqual(names);
});

test('two people with one name get different keys', () => {
  const name = 'Ayşe Yılmaz';
  expect(sortNameFor({ name, email: 'a@example.com' })).not.toBe(
    sortNameFor({ name, email: 'b@example.com' }),
  );
});
