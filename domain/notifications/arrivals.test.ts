import { sortOutArrivals } from './arrivals';

const message = (minute) => ({ id: `m${minute}`, createdAt: new Date(2027, 2, 1, 9, minute) });

/** A device that is shown the unread messages of these minutes, and says which it raises. */
function device() {
  let memory;
  return (...minutes) => {
    const { arrived, seen } = sortOutArrivals(minutes.map(message), memory);
    memory = seen;
    return arrived.map(({ id }) => id);
  };
}

test('the backlog at sign-in is not raised; what comes later is, once, oldest first', () => {
  const look = device();
  expect(look(2, 1)).toEqual([]);
  expect(look(4, 3, 2, 1)).toEqual(['m3', 'm4']);
  expect(look(4, 3, 2, 1)).toEqual([]);
});

test('the first message to an empty inbox is raised', () => {
  const look = device();
  look();
  expect(look(1)).toEqual(['m1']);
});

test('an old message that comes into view as newer ones are read is not new', () => {
  const look = device();
  look(50, 40);
  expect(look(40, 10)).toEqual([]);
});

test('a message from a slow call is raised, though a later one landed first', () => {
  const look = device();
  look(10);
  expect(look(10, 9)).toEqual(['m9']);
});
