import { STARTING_GOALS } from '@/domain/nutrition/goals';

import type { Row } from '../row';

const entry = { memberId: 'owner', date: '2027-01-07', createdAt: new Date('2027-01-07T09:00Z') };
const forgedEntries = [
  { memberId: 'otherMember' },
  { date: '7 January' },
  { createdAt: 'now' },
  { extra: true },
];
const ownerAlone: Pick<Row, 'listBy' | 'allow'> = {
  listBy: ['memberId', 'date'],
  allow: { read: ['owner'], write: ['owner'] },
};
const recipe = { id: 'menemen', servings: 1.5, imageUrl: 'studio/recipes/menemen/picture' };
const noValues = { kcal: null, proteinG: null, carbsG: null, fatG: null };

export default [
  {
    collection: 'meals',
    ...ownerAlone,
    record: {
      ...entry,
      ...noValues,
      mealType: 'breakfast',
      name: 'Menemen',
      kcal: 10_000,
      proteinG: 12.5,
      photoUrl: null,
      recipe,
    },
    change: { name: 'ğ'.repeat(120), kcal: null, proteinG: 2500 },
    forged: [
      ...forgedEntries,
      { mealType: 'brunch' },
      { name: ' ' },
      { name: 'x'.repeat(121) },
      { kcal: 10_001 },
      { kcal: -1 },
      { kcal: 1.5 },
      { proteinG: -0.1 },
      { carbsG: '12' },
      { fatG: 1112 },
      { kcal: null, proteinG: 2000, carbsG: 501 },
      { recipe: { ...recipe, servings: 0 } },
      { recipe: { ...recipe, imageUrl: 'users/otherMember/meals/sample/photo' } },
    ],
  },
  {
    collection: 'meals',
    about: 'with only a photo',
    ...ownerAlone,
    record: {
      ...entry,
      ...noValues,
      mealType: 'snack',
      name: '',
      photoUrl: 'users/owner/meals/sample/photo',
      recipe: null,
    },
    forged: [
      { photoUrl: null },
      { photoUrl: 'users/otherMember/meals/sample/photo' },
      { photoUrl: 'users/owner/forms/sample/photo' },
    ],
  },
  {
    collection: 'waterEntries',
    ...ownerAlone,
    record: { ...entry, ml: 250 },
    forged: [...forgedEntries, { ml: 0 }, { ml: -250 }, { ml: 2001 }, { ml: 12.5 }],
  },
  {
    collection: 'nutritionGoals',
    id: 'owner',
    record: { memberId: 'owner', ...STARTING_GOALS },
    listBy: ['memberId'],
    allow: { get: ['owner'], create: ['owner'], update: ['owner'] },
    forged: [
      { memberId: 'otherMember' },
      { kcal: 10_001 },
      { proteinG: -1 },
      { fatG: 60.5 },
      { waterMl: 10_001 },
      { glassMl: 0 },
      { extra: true },
    ],
  },
] satisfies Row[];
