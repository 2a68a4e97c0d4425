import { EVERY_USER, type Row } from '../row';

export default [
  { collection: 'studioInfo', id: 'main', record: { name: 'Denge' }, allow: { read: EVERY_USER } },
] satisfies Row[];
