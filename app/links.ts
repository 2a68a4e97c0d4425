import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { Audience } from '@/domain/user';
import type { Route } from '@/services/navigation';

import { openTo, routes } from './routes';
import { tabRoutes } from './tab-routes';

/** A link to a screen that the user may not open matches nothing, and lands on their first tab. */
export function linksFor(audience: Audience): LinkingOptions<ReactNavigation.RootParamList> {
  const paths = (table: Partial<Record<string, Route>>): Record<string, string> =>
    Object.fromEntries(openTo(audience, table).map(([name, route]) => [name, route.path]));
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: paths(tabRoutes) }, ...paths(routes) },
    },
  };
}
