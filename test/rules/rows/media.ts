import type { Row } from '../row';

export default [
  { collection: 'mediaFiles', record: { path: 'users/owner/meals/a/b' }, allow: {} },
  { collection: 'mediaChunks', record: { bytes: '' }, allow: {} },
] satisfies Row[];
