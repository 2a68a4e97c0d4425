export const LOGINS = {
  member: {
    id: 'elif',
    name: 'Elif Yılmaz',
    email: 'member@denge.test',
    about: 'A member with 10 sessions, 3 of them used',
  },
  empty: {
    id: 'can',
    name: 'Can Demir',
    email: 'empty@denge.test',
    about: 'A member with no sessions left',
  },
  instructor: {
    id: 'selin',
    name: 'Selin Aksoy',
    email: 'instructor@denge.test',
    about: 'An instructor with requests waiting',
  },
  admin: {
    id: 'defne',
    name: 'Defne Arslan',
    email: 'admin@denge.test',
    about: 'The owner of the studio',
  },
};

export type LoginName = keyof typeof LOGINS;
