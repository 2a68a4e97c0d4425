import { addMeal, drink, fillMeal, takeUnsentMealIds } from '../../browser/support/nutrition';
import { addUser } from '../../support/people';
import type { Shot } from '../shot';

const path = '/nutrition';
const press = (phone, key) => phone.button(phone.t(key)).click();

export default [
  { name: 'nutrition', as: 'member', path },
  { name: 'nutrition-empty', as: 'empty', path },
  {
    name: 'nutrition-earlier-day',
    as: 'member',
    path,
    async prepare(phone) {
      await press(phone, 'nutrition:days.show');
      await press(phone, 'previousWeek');
    },
  },
  {
    name: 'nutrition-offline-over-goal',
    as: addUser,
    path,
    async prepare(phone) {
      await drink(phone, 6);
      await phone.goOffline();
      await drink(phone, 2);
      await addMeal(phone, { photo: true });
      await addMeal(phone, {
        name: 'Tereyağlı İskender kebap, yanında pilav, künefe ve büyük ayran',
        proteinG: '85.5',
        carbsG: '210',
        fatG: '112',
      });
      await phone.text(phone.t('nutrition:rings.over', { amount: '190 kcal' })).hover();
    },
  },
  {
    name: 'nutrition-refused',
    as: addUser,
    path,
    async prepare(phone) {
      await drink(phone, 1);
      await phone.goOffline();
      await addMeal(phone, { name: 'Menemen', kcal: '320' });
      await takeUnsentMealIds(phone);
      await phone.goOnline();
      await phone.role('alert').hover();
    },
  },
  { name: 'meal-add', as: 'member', path, prepare: (phone) => press(phone, 'nutrition:meal.add') },
  {
    name: 'meal-add-photo-errors',
    as: 'empty',
    path,
    async prepare(phone) {
      await press(phone, 'nutrition:meal.add');
      await fillMeal(phone, { photo: true, kcal: '12000', fatG: '-4' });
      await press(phone, 'save');
    },
  },
  {
    name: 'meal-edit',
    as: 'member',
    path,
    prepare: (phone) =>
      phone
        .button(/ kcal, /)
        .first()
        .click(),
  },
  {
    name: 'nutrition-goals',
    as: 'member',
    path: '/nutrition/goals',
    prepare: (phone) => phone.field(phone.t('nutrition:nutrients.kcal')).fill('1650'),
  },
] satisfies Shot[];
