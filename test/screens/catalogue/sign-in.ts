import type { Shot } from '../shot';

export default [
  { name: 'sign-in', path: '/' },
  {
    name: 'sign-in-code',
    path: '/',
    prepare: (phone) => phone.askForCode('elif.yilmaz@example.com'),
  },
] satisfies Shot[];
