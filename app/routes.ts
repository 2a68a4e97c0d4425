import type { Audience } from '@/domain/user';
import { bookingRoutes } from '@/features/booking/routes';
import { inboxRoutes } from '@/features/inbox/routes';
import { newsRoutes } from '@/features/news/routes';
import { nutritionRoutes } from '@/features/nutrition/routes';
import { programsRoutes } from '@/features/programs/routes';
import { recipesRoutes } from '@/features/recipes/routes';
import { scheduleRoutes } from '@/features/schedule/routes';
import { accountRoutes } from '@/features/settings/routes';
import { studioRoutes } from '@/features/studio/routes';
import type { Route, Routes } from '@/services/navigation';

export const routes: Routes = {
  ...accountRoutes,
  ...bookingRoutes,
  ...inboxRoutes,
  ...newsRoutes,
  ...nutritionRoutes,
  ...programsRoutes,
  ...recipesRoutes,
  ...scheduleRoutes,
  ...studioRoutes,
};

export function openTo<R extends Route>(
  audience: Audience,
  table: Partial<Record<string, R>>,
): [string, R][] {
  return Object.entries(table).flatMap(([name, route]) =>
    route?.access.includes(audience) ? [[name, route]] : [],
  );
}
