import { EVERY_USER, type Row } from '../row';

export default [
  {
    collection: 'recipes',
    about: 'published',
    record: { published: true, kcal: 245 },
    listBy: ['published'],
    allow: { read: EVERY_USER },
  },
  {
    collection: 'recipes',
    about: 'draft',
    record: { published: false, kcal: 245 },
    change: { published: true },
    allow: { read: ['admin'] },
  },
  { collection: 'cookbook', record: { recipeIds: ['soup'] }, allow: { read: EVERY_USER } },
  {
    collection: 'savedRecipes',
    id: 'owner_soup',
    record: { memberId: 'owner', recipeId: 'soup' },
    listBy: ['memberId'],
    allow: { read: ['owner'], write: ['owner'] },
    forged: [{ memberId: 'otherMember' }, { recipeId: 'salad' }, { recipeId: 7 }, { note: 'x' }],
  },
] satisfies Row[];
