import { main, Stop } from '@/scripts/lib/run';

import { seedAccount } from './account';
import { seedBooking } from './booking';
import { seedNews } from './news';
import { seedNutrition } from './nutrition';
import { seedPayments } from './payments';
import { seedPeople } from './people';
import { seedPrograms } from './programs';
import { seedRecipes } from './recipes';

main(async () => {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Stop('The demo studio loads only into the emulators.');
  const now = new Date();
  await seedPeople(now);
  await Promise.all([
    seedBooking(now).then(() => seedPayments(now)),
    seedRecipes(now).then(() => seedNutrition(now)),
    seedAccount(now),
    seedPrograms(now),
    seedNews(now),
  ]);
});
