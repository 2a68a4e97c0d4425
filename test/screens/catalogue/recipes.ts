import type { Shot } from '../shot';
import { press } from '../steps';

const COOKBOOK = '/nutrition?view=recipes';
const SALAD = '/recipes/chickpea-salad';
const COOKING = '/recipes/red-lentil-soup/cook';
const EDITOR = '/content/recipes/edit';

export default [
  { name: 'recipes', as: 'member', path: COOKBOOK },
  {
    name: 'recipes-none-found',
    as: 'member',
    path: COOKBOOK,
    async prepare(phone) {
      await phone.role('checkbox', phone.t('recipes:filters.fitsToday')).click();
      await phone.field(phone.t('recipes:search')).fill('pizza');
      await phone.goOffline();
    },
  },
  { name: 'recipe', as: 'member', path: SALAD },
  { name: 'recipe-gone', as: 'member', path: '/recipes/gone' },
  { name: 'recipe-picture', as: 'member', path: SALAD, prepare: press('recipes:enlarge') },
  { name: 'recipe-portion', as: 'member', path: SALAD, prepare: press('recipes:meal.add') },
  {
    name: 'recipe-cooking',
    as: 'member',
    path: COOKING,
    async prepare(phone) {
      await press('next')(phone);
      const duration = phone.t('recipes:duration.minutes', { amount: 5 });
      await phone.button(phone.t('recipes:cooking.startTimer', { duration })).click();
      await press('next')(phone);
    },
  },
  {
    name: 'recipe-served',
    as: 'member',
    path: `${SALAD}/cook`,
    prepare: press('next', 'next', 'next', 'recipes:cooking.finish'),
  },
  { name: 'admin-recipes', as: 'admin', path: '/content/recipes' },
  { name: 'admin-recipe-new', as: 'admin', path: EDITOR, prepare: press('recipes:editor.publish') },
  { name: 'admin-recipe', as: 'admin', path: `${EDITOR}/chickpea-salad` },
  {
    name: 'admin-recipe-preview',
    as: 'admin',
    path: `${EDITOR}/winter-tea`,
    prepare: press('recipes:editor.preview'),
  },
] satisfies Shot[];
